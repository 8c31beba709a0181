import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useDevice } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const PetDetail = later('PetDetail');

export default function PetRoute(): ReactNode {
  const { id, part } = useLocalSearchParams<{ id: string; part?: string }>();
  const pet = useDevice(({ records }) => records.pets[id]);
  return pet ? <PetDetail pet={pet} part={part} /> : <MissingScreen subject="pet" />;
}
