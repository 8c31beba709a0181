import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { HouseholdDetail } from '@/components/household/household-detail';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

export default function HouseholdRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const household = useView().records.households[id];
  return household ? <HouseholdDetail household={household} /> : <MissingScreen subject="household" />;
}
