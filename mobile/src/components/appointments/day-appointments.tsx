// Today's appointments. They read the store themselves, so confirming a dose doesn't draw them again.
import { appointmentsForDay, type DayAppointments as Parts } from '@pet-care/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '@/components/shell/use-device';
import { ListCard, Section } from '@/components/ui/card';
import { space } from '@/theme';
import { AppointmentRow } from './appointment-row';

const PARTS = { near: { title: 'Appointments', most: Infinity }, later: { title: 'Coming up', most: 5 } };

interface Props {
  part: keyof Parts;
  dayOffset: number;
  petId: string | undefined;
}

function AppointmentGroup({ part, dayOffset, petId }: Props): ReactNode {
  const { title, most } = PARTS[part];
  const appointments = useDevice(({ records, now }) => {
    const all = appointmentsForDay(records, dayOffset, now)[part];
    return all.filter((appointment) => !petId || appointment.petId === petId).slice(0, most);
  });
  if (appointments.length === 0) return null;
  return (
    <View style={{ paddingTop: part === 'later' ? space.lg : space.xs }}>
      <Section title={title}>
        <ListCard>
          {appointments.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} namesPet />
          ))}
        </ListCard>
      </Section>
    </View>
  );
}

export const DayAppointments = memo(AppointmentGroup);
