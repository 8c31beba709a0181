import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export default function SignedInLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false, title: 'Pet Care Reminder' }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
