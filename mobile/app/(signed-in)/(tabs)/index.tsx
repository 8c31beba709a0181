import type { ReactNode } from 'react';
import { useLaterScreensReady } from '@/components/shell/later';
import { TodayList } from '@/components/today/today-list';
import { Screen } from '@/components/ui/screen';

export default function TodayRoute(): ReactNode {
  useLaterScreensReady();
  return (
    <Screen isList>
      <TodayList />
    </Screen>
  );
}
