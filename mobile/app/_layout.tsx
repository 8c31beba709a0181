import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/shell/app-frame';
import { useDevice } from '@/components/shell/use-device';

export { ErrorBoundary } from 'expo-router';

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'onboarding',
  'medicines',
  'pet/new',
  'pet/[id]/index',
  'pet/[id]/edit',
  'task/new',
  'task/[id]/index',
  'task/[id]/edit',
  'household/[id]',
];

export default function RootLayout(): ReactNode {
  const isSignedIn = useDevice(({ user, needsSignIn }) => !!user && !needsSignIn);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, title: 'Pet Care Reminder' }}>
        <Stack.Protected guard={isSignedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
