import { isExpired } from '@pet-care/core';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { engine } from '@/state/current-engine';

export const openSubscription = (householdId: string): void =>
  router.navigate(`/subscription?householdId=${householdId}`);

/** Gives the check to make before an upload or an invite. In an expired household it opens Subscription and says no. */
export function useCovered(householdId: string): () => boolean {
  return useCallback(() => {
    const isCovered = !isExpired(engine.store.getState().records, householdId);
    if (!isCovered) openSubscription(householdId);
    return isCovered;
  }, [householdId]);
}
