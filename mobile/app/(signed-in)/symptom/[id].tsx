import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEditableEntry } from '@/components/pets/use-authorship';
import { later } from '@/components/shell/later';
import { MissingScreen } from '@/components/ui/empty-state';

const SymptomForm = later('SymptomForm');

export default function EditSymptomRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useEditableEntry('symptoms', id);
  return found ? <SymptomForm pet={found.pet} symptom={found.entry} /> : <MissingScreen subject="entry" />;
}
