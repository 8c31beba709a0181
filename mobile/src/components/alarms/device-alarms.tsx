import { hasAlarms, type AlarmSubject } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PetBadge, petsInOrder } from '@/components/pets/pet-badge';
import { NoPets } from '@/components/pets/pet-list';
import { useDevice } from '@/components/shell/use-device';
import { Button, usePress } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Badge, Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { pressedLook, size, space } from '@/theme';
import { openAlarmSheet, soundName, useAlarmSetting } from './alarm-sheet';

interface RowProps {
  subject: AlarmSubject;
  title: string;
  /** Names it where its pet isn't in sight. */
  fullName: string;
  leading?: ReactNode;
}

function AlarmRow({ subject, title, fullName, leading }: RowProps): ReactNode {
  const { muted, nag, sound } = useAlarmSetting(subject);
  const mute = usePress(() => engine.alarms.choose(subject, { muted: !muted }));
  const isTask = !!subject.petId;
  const how = [`${soundName(sound)} sound`, nag ? isTask && 'repeats' : 'rings once'];
  const summary = muted ? 'Muted on this device' : how.filter(Boolean).join(' · ');
  return (
    <Row gap="none" style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${fullName}, ${summary}`}
        onPress={() => openAlarmSheet(fullName, subject)}
        style={({ pressed }) => [styles.words, pressed && pressedLook]}
      >
        {leading}
        <Column gap="none" grow>
          <Text look={isTask ? 'body' : 'strong'}>{title}</Text>
          <Caption colour={muted ? 'attention' : 'muted'}>{summary}</Caption>
        </Column>
        <Icon name="chevronRight" size={18} colour="muted" />
      </Pressable>
      <Pressable
        role="button"
        aria-label={`${muted ? 'Unmute' : 'Mute'} ${fullName}`}
        onPress={mute.press}
        style={({ pressed }) => pressed && pressedLook}
      >
        <Badge name={muted ? 'bellOff' : 'bell'} tone={muted ? 'attention' : 'sky'} size={size.target} />
      </Pressable>
    </Row>
  );
}

export function DeviceAlarms(): ReactNode {
  const { records, now } = useDevice(({ records, now }) => ({ records, now }));
  const pets = petsInOrder(records);
  if (pets.length === 0) return <NoPets />;
  const tasks = Object.values(records.tasks)
    .filter((task) => hasAlarms(task, now))
    .sort((a, b) => a.title.localeCompare(b.title));
  return (
    <>
      <Text colour="muted">For this device only. A task's own setting comes before its pet's.</Text>
      {pets.map((pet) => (
        <ListCard key={pet.id}>
          <AlarmRow subject={{ id: pet.id }} title={pet.name} fullName={pet.name} leading={<PetBadge pet={pet} />} />
          {tasks
            .filter(({ petId }) => petId === pet.id)
            .map((task) => (
              <AlarmRow key={task.id} subject={task} title={task.title} fullName={`${pet.name}: ${task.title}`} />
            ))}
        </ListCard>
      ))}
      <Caption>Appointment alerts, and warnings such as a dose recorded twice, are never muted.</Caption>
      <Button label="Reminder check-up" icon="shieldCheck" look="plain" onPress={() => router.navigate('/check-up')} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.lg },
  words: {
    flex: 1,
    minHeight: size.target + space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.md,
  },
});
