import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Subscription } from '@/components/subscription/subscription';

export default function SubscriptionRoute(): ReactNode {
  return <Subscription householdId={useLocalSearchParams<{ householdId?: string }>().householdId} />;
}
