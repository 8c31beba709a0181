import type { ReactNode } from 'react';
import { TodayList } from '@/components/today/today-list';
import { Screen } from '@/components/ui/screen';

export default function TodayRoute(): ReactNode {
  return (
    <Screen isList>
      <TodayList />
    </Screen>
  );
}
