import { appointmentsOf, type Appointment, type Pet } from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useMay, useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { ListCard, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { AppointmentRow } from './appointment-row';

const PAGE = 20;

function Appointments({ title, appointments }: { title: string; appointments: Appointment[] }): ReactNode {
  const [shown, setShown] = useState(PAGE);
  if (appointments.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {appointments.slice(0, shown).map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
      {appointments.length > shown && (
        <Button
          label="Show more"
          spokenAs={`Show more: ${title}`}
          look="plain"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

export function AppointmentList({ pet }: { pet: Pet }): ReactNode {
  const { records, now } = useView();
  const mayAdd = useMay(pet.householdId, 'record');
  const { upcoming, past } = appointmentsOf(records, pet.id, now);
  const add = mayAdd && (
    <Button
      label="Add appointment"
      icon="calendarPlus"
      onPress={() => router.navigate(`/appointment/new?petId=${pet.id}`)}
    />
  );
  return (
    <>
      {upcoming.length === 0 ? (
        <EmptyState
          icon="calendar"
          title={past.length > 0 ? 'Nothing coming up' : 'No appointments'}
          message={
            mayAdd
              ? 'Add a visit, and everyone is alerted 24 hours and 2 hours before it.'
              : `Visits show here once ${pet.name}'s family adds them.`
          }
        >
          {add}
        </EmptyState>
      ) : (
        <>
          <Appointments title="Upcoming" appointments={upcoming} />
          {add}
        </>
      )}
      <Appointments title="Past" appointments={past} />
    </>
  );
}
