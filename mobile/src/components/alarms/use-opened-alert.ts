import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { closeSheet } from '@/components/ui/sheet';
import { engine } from '@/state/current-engine';

/** Goes to what a tapped notification is about. A tap that started the app waits in the store until now. */
export function useOpenedAlert(): void {
  const opened = useDevice(({ opened, user, needsSignIn }) => (user && !needsSignIn ? opened : null));
  useEffect(() => {
    if (!opened) return;
    engine.alarms.forgetOpened();
    closeSheet();
    router.navigate(opened.appointmentId ? `/appointment/${opened.appointmentId}` : '/');
  }, [opened]);
}
