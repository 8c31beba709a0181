// The chart's library is large, so the web fetches it when the first chart is shown.
import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/empty-state';
import type * as phone from './weight-drawing';

export const WeightDrawing: typeof phone.WeightDrawing = (props) => {
  const { data, isError, refetch } = useQuery({
    queryKey: ['weight chart'],
    queryFn: () => import('./weight-line'),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (data) return <data.WeightLine {...props} />;
  if (isError) return <Button label="The chart didn't load. Try again" look="link" onPress={() => refetch()} />;
  return <Skeleton heights={[props.height]} />;
};
