import type { ReactNode } from 'react';
import { DeviceAlarms } from '@/components/alarms/device-alarms';
import { Screen } from '@/components/ui/screen';

export default function DeviceAlarmsRoute(): ReactNode {
  return (
    <Screen title="Device alarms">
      <DeviceAlarms />
    </Screen>
  );
}
