import type { ReactNode } from 'react';
import { CheckUp } from '@/components/alarms/check-up';
import { Screen } from '@/components/ui/screen';

export default function CheckUpRoute(): ReactNode {
  return (
    <Screen title="Reminder check-up">
      <CheckUp />
    </Screen>
  );
}
