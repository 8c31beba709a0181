import { describeSeverity, describeSymptomLength, signLabel, timeAt, type Pet, type Symptom } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoStrip } from '@/components/media/photo-strip';
import { useAuthorship } from '@/components/pets/use-authorship';
import { ListRow } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Caption, Text } from '@/components/ui/text';
import { space, type Tone } from '@/theme';

const BADGE = 40;
/** By severity. A normal event comes first. */
const TONES: Tone[] = ['muted', 'sky', 'attention', 'danger'];

export function SymptomRow({ pet, symptom, zone }: { pet: Pet; symptom: Symptom; zone: string }): ReactNode {
  const { author, mayChange } = useAuthorship('symptoms', symptom);
  const [severity, tone] = [describeSeverity(symptom), TONES[symptom.severity ?? 0]];
  const length = describeSymptomLength(symptom);
  const facts = [timeAt(Date.parse(symptom.occurredAt), zone), length && `lasted ${length}`, author];
  const label = signLabel(pet, symptom.type);
  return (
    <>
      <ListRow
        title={label}
        leading={<Badge name={severity ? 'activity' : 'leaf'} tone={tone} size={BADGE} />}
        onPress={mayChange ? () => router.navigate(`/symptom/${symptom.id}`) : undefined}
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
      {symptom.photoKeys.length > 0 && (
        <View style={{ paddingLeft: space.lg + BADGE + space.md, paddingBottom: space.md }}>
          <PhotoStrip mediaKeys={symptom.photoKeys} label={label} />
        </View>
      )}
    </>
  );
}
