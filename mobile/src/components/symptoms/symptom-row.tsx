import { describeSeverity, describeSymptomLength, signLabel, timeAt, type Pet, type Symptom } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAuthorship } from '@/components/pets/use-authorship';
import { ListRow } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Caption, Text } from '@/components/ui/text';
import type { Tone } from '@/theme';

/** By severity. A normal event comes first. */
const TONES: Tone[] = ['muted', 'sky', 'attention', 'danger'];

export function SymptomRow({ pet, symptom, zone }: { pet: Pet; symptom: Symptom; zone: string }): ReactNode {
  const { author, mayChange } = useAuthorship('symptoms', symptom);
  const [severity, tone] = [describeSeverity(symptom), TONES[symptom.severity ?? 0]];
  const length = describeSymptomLength(symptom);
  const facts = [timeAt(Date.parse(symptom.occurredAt), zone), length && `lasted ${length}`, author];
  return (
    <ListRow
      title={signLabel(pet, symptom.type)}
      leading={<Badge name={severity ? 'activity' : 'leaf'} tone={tone} />}
      onPress={mayChange ? () => router.push(`/symptom/${symptom.id}`) : undefined}
    >
      <Caption>
        {severity && (
          <>
            <Text look="label" colour={tone}>
              {severity}
            </Text>
            {' · '}
          </>
        )}
        {facts.filter(Boolean).join(' · ')}
      </Caption>
      <Caption colour="ink">{symptom.note}</Caption>
    </ListRow>
  );
}
