import type { ReactNode } from 'react';
import { Settings } from '@/components/account/settings';
import { Screen } from '@/components/ui/screen';

export default function SettingsRoute(): ReactNode {
  return (
    <Screen>
      <Settings />
    </Screen>
  );
}
