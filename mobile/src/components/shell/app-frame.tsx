// What surrounds every route: providers, the clock, the overlays, and the states before there is data.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/empty-state';
import { usePalette } from '@/components/ui/palette';
import { Screen } from '@/components/ui/screen';
import { SheetHost } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast-store';
import { chooseWithSpace } from '@/lib/keyboard';
import { takeOver } from '@/lib/lifecycle';
import { keepAppOffline } from '@/lib/offline-start';
import { engine } from '@/state/current-engine';
import type { DeviceState } from '@/state/device';
import { RingingAlert } from './ringing-alert';
import { useDevice } from './use-device';

const CLOCK_INTERVAL = 10_000;

export function Waiting({ phase }: { phase: DeviceState['phase'] | 'offline' }): ReactNode {
  const retry = <Button label="Try again" onPress={engine.open} />;
  return (
    <Screen>
      {phase === 'elsewhere' ? (
        <EmptyState icon="info" title="Open in another tab" message="Reminders ring in the tab that you opened last.">
          {takeOver && <Button label="Use this tab" onPress={takeOver} />}
        </EmptyState>
      ) : phase === 'unreadable' ? (
        <EmptyState
          icon="triangleAlert"
          title="Can't read this device's data"
          message="Nothing has been erased. In a browser, the app needs HTTPS and site storage."
        >
          {retry}
        </EmptyState>
      ) : phase === 'offline' ? (
        <EmptyState
          icon="cloudOff"
          title="Can't reach the server"
          message="Your households will load once there is a connection."
        >
          {retry}
        </EmptyState>
      ) : (
        <Skeleton heights={[150, 90, 90]} />
      )}
    </Screen>
  );
}

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const phase = useDevice((state) => state.phase);
  const { page } = usePalette();
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: 0 } } }),
  );

  useEffect(() => chooseWithSpace(), []);
  useEffect(() => {
    keepAppOffline();
    const clock = setInterval(engine.readClock, CLOCK_INTERVAL);
    const unsubscribe = engine.store.subscribe(({ answer }, before) => {
      if (answer && answer !== before.answer)
        showToast({ message: answer.title, detail: answer.body, isWarning: true });
    });
    return () => {
      clearInterval(clock);
      unsubscribe();
    };
  }, []);

  return (
    <View style={{ flex: 1, backgroundColor: page }}>
      <QueryClientProvider client={queries}>
        <StatusBar style="auto" />
        {phase === 'ready' ? (
          <>
            {children}
            <RingingAlert />
            <SheetHost />
          </>
        ) : (
          <Waiting phase={phase} />
        )}
      </QueryClientProvider>
    </View>
  );
}
