import { capitalise, dateAt, describeDay, formatDate, timeInBothZones, zoneOf, type Appointment } from '@pet-care/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/components/shell/use-device';
import { ListRow } from '@/components/ui/card';
import { usePalette } from '@/components/ui/palette';
import { Caption, Text } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';

/** A leaf from a calendar. The words beside it say the date again, so screen readers skip it. */
function DateTile({ date, isPast }: { date: string; isPast: boolean }): ReactNode {
  const tone = isPast ? 'muted' : 'sky';
  const backgroundColor = usePalette()[`${tone}Wash`];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text look="label" colour={tone}>
        {formatDate(date, 'MMM')}
      </Text>
      <Text look="strong" colour={tone} style={styles.day}>
        {formatDate(date, 'D')}
      </Text>
    </View>
  );
}

function AppointmentLine({ appointment, namesPet }: { appointment: Appointment; namesPet?: boolean }): ReactNode {
  const { id, title, clinic, petId, householdId } = appointment;
  const startsAt = Date.parse(appointment.startsAt);
  const { zone, today, isPast, petName } = useDevice(({ records, now }) => {
    const zone = zoneOf(records, householdId);
    return { zone, today: dateAt(now, zone), isPast: startsAt <= now, petName: records.pets[petId]?.name };
  });
  const date = dateAt(startsAt, zone);
  return (
    <ListRow
      title={title}
      leading={<DateTile date={date} isPast={isPast} />}
      onPress={() => router.navigate(`/appointment/${id}`)}
    >
      <Caption colour={isPast ? 'muted' : 'sky'}>
        {`${capitalise(describeDay(date, today))} at ${timeInBothZones(startsAt, zone, engine.timeZone())}`}
      </Caption>
      <Caption>{[namesPet && petName, clinic].filter(Boolean).join(' · ')}</Caption>
    </ListRow>
  );
}

export const AppointmentRow = memo(AppointmentLine);

const styles = StyleSheet.create({
  tile: { minWidth: 48, alignItems: 'center', padding: space.xs + 2, borderRadius: space.md },
  day: { fontSize: 20 },
});
