// A task's history: recent days from this device's copy, and earlier ones from the server.
import {
  KEPT_DAYS,
  buildHistory,
  dateOfDay,
  dayAt,
  firstDayOf,
  phasesOf,
  withRecords,
  zoneOf,
  type Task,
} from '@pet-care/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useView } from '@/components/shell/use-device';
import { engine } from '@/state/current-engine';

const DOSING_DAYS_PER_PAGE = 30;
const MOST_DAYS_PER_PAGE = 400;

export interface History {
  days: ReturnType<typeof buildHistory>;
  earlier: 'none' | 'available' | 'loading' | 'failed';
  loadEarlier(): void;
}

export function useHistory(task: Task): History {
  const { records, now } = useView();
  const firstKeptDay = dayAt(now, zoneOf(records, task.householdId)) - KEPT_DAYS;
  const firstDay = firstDayOf(task);
  const daysApart = Math.max(1, ...phasesOf(task).map((phase) => phase.daysApart));
  const span = Math.min(MOST_DAYS_PER_PAGE, Math.round(daysApart * DOSING_DAYS_PER_PAGE));

  const { data, isFetching, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', task.id, firstKeptDay],
    enabled: firstDay < firstKeptDay,
    initialPageParam: firstKeptDay,
    queryFn: async ({ pageParam: beforeDay }) => ({
      fromDay: beforeDay - span,
      doseEvents: await engine.online.doseRecords(task.id, dateOfDay(beforeDay - span), dateOfDay(beforeDay - 1)),
    }),
    getNextPageParam: ({ fromDay }) => (fromDay > firstDay ? fromDay : undefined),
  });

  const pages = data?.pages ?? [];
  const fetched = pages.flatMap((page) => page.doseEvents).filter(({ id }) => !records.doseEvents[id]);
  return {
    days: buildHistory(withRecords(records, { doseEvents: fetched }), task, pages.at(-1)?.fromDay ?? firstKeptDay, now),
    earlier: isFetching ? 'loading' : isError ? 'failed' : hasNextPage ? 'available' : 'none',
    loadEarlier: () => void fetchNextPage(),
  };
}
