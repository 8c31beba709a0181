import { mayChangeEntry } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const AppointmentForm = later('AppointmentForm');

export default function EditAppointmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { records, userId } = useView();
  const appointment = records.appointments[id];
  if (!appointment || !mayChangeEntry(records, 'appointments', appointment, userId)) {
    return <MissingScreen subject="appointment" />;
  }
  return <AppointmentForm pet={records.pets[appointment.petId]!} appointment={appointment} />;
}
