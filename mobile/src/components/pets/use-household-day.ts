import { dateAt, zoneOf } from '@pet-care/core';
import { useDevice } from '@/components/shell/use-device';

/** The household's zone and date. Unlike the clock, they don't redraw a screen every few seconds. */
export const useHouseholdDay = ({ householdId }: { householdId: string }): { zone: string; today: string } =>
  useDevice(({ records, now }) => {
    const zone = zoneOf(records, householdId);
    return { zone, today: dateAt(now, zone) };
  });
