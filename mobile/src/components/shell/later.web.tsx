import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type * as Phone from './later';

/** Long enough for Today to be drawn first. */
const FETCH_DELAY = 200;

// Not React.lazy, which holds a screen back for 300 ms and can't try again after a failure.
const download = queryOptions({
  queryKey: ['later screens'],
  queryFn: () => import('./later-screens'),
  staleTime: Infinity,
  gcTime: Infinity,
});

export const later = ((name) =>
  function LaterScreen(props: object): ReactNode {
    const { data, isError, refetch } = useQuery(download);
    const Content = data?.[name] as ComponentType<object> | undefined;
    if (Content) return <Content {...props} />;
    return (
      <Screen title="">
        {isError ? (
          <EmptyState icon="cloudOff" title="This screen didn't load" message="It needs a connection the first time.">
            <Button label="Try again" onPress={() => refetch()} />
          </EmptyState>
        ) : (
          <Skeleton heights={[90, 150]} />
        )}
      </Screen>
    );
  }) as typeof Phone.later;

export const useLaterScreensReady: typeof Phone.useLaterScreensReady = () => {
  const queries = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void queries.prefetchQuery(download), FETCH_DELAY);
    return () => clearTimeout(timer);
  }, [queries]);
};
