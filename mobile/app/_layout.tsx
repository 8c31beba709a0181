import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/shell/app-frame';
import { useDevice } from '@/components/shell/use-device';

export { ErrorBoundary } from 'expo-router';

export default function RootLayout(): ReactNode {
  const isSignedIn = useDevice(({ user, needsSignIn }) => !!user && !needsSignIn);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, title: 'Pet Care Reminder' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
