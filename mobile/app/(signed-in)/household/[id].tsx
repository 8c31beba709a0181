import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const HouseholdDetail = later('HouseholdDetail');

export default function HouseholdRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const household = useView().records.households[id];
  return household ? <HouseholdDetail household={household} /> : <MissingScreen subject="household" />;
}
