import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Waiting } from '@/components/shell/app-frame';
import { TabBar } from '@/components/shell/tab-bar';
import { useDevice } from '@/components/shell/use-device';

export default function TabsLayout(): ReactNode {
  const { hasHousehold, hasSynced, isOffline } = useDevice(({ records, cursor, connection }) => ({
    hasHousehold: Object.keys(records.households).length > 0,
    hasSynced: !!cursor,
    isOffline: connection === 'offline',
  }));
  if (!hasHousehold)
    return hasSynced ? <Redirect href="/onboarding" /> : <Waiting phase={isOffline ? 'offline' : 'loading'} />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="pets" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
