import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditableEntry } from '@/components/pets/use-authorship';
import { SymptomForm } from '@/components/symptoms/symptom-form';
import { MissingScreen } from '@/components/ui/empty-state';

export default function EditSymptomRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useEditableEntry('symptoms', id);
  return found ? <SymptomForm pet={found.pet} symptom={found.entry} /> : <MissingScreen subject="entry" />;
}
