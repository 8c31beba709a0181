import { currentMembers } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AlarmBanner } from '@/components/alarms/alarm-banners';
import { useDevice } from '@/components/shell/use-device';
import { ListCard, ListRow, Section } from '@/components/ui/card';
import { Badge, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { AccountRow } from './account-row';

function Link({ icon, to, ...words }: { title: string; detail?: string; icon: IconName; to: string }): ReactNode {
  return <ListRow {...words} leading={<Badge name={icon} />} onPress={() => router.navigate(to)} />;
}

export function Settings(): ReactNode {
  const records = useDevice((state) => state.records);
  const people = (householdId: string): string =>
    currentMembers(records, householdId)
      .map(({ displayName }) => displayName)
      .join(', ');
  return (
    <>
      <Text look="title">Settings</Text>
      <AlarmBanner />
      <Section title="Households">
        <ListCard>
          {Object.values(records.households).map(({ id, name }) => (
            <Link key={id} title={name} detail={people(id)} icon="house" to={`/household/${id}`} />
          ))}
          <ListRow
            title="Join or start another"
            leading={<Badge name="plus" tone="muted" />}
            onPress={() => router.navigate('/onboarding')}
          />
        </ListCard>
      </Section>
      <Section title="Care">
        <ListCard>
          <Link title="Medicine stock" icon="package" to="/medicines" />
          <Link title="Device alarms" detail="Mute, sound and repeats on this device" icon="bell" to="/device-alarms" />
          <Link title="Reminder check-up" detail="See whether reminders can ring" icon="shieldCheck" to="/check-up" />
        </ListCard>
      </Section>
      <Section title="Account">
        <ListCard>
          <AccountRow onPress={() => router.navigate('/account')} />
          <Link title="Subscription" icon="creditCard" to="/subscription" />
        </ListCard>
      </Section>
    </>
  );
}
