import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { later } from '@/components/shell/later';

const Subscription = later('Subscription');

export default function SubscriptionRoute(): ReactNode {
  return <Subscription householdId={useLocalSearchParams<{ householdId?: string }>().householdId} />;
}
