import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { AppointmentDetail } from '@/components/appointments/appointment-detail';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

export default function AppointmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { pets, appointments } = useView().records;
  const appointment = appointments[id];
  const pet = appointment && pets[appointment.petId];
  if (!pet || pet.archived) return <MissingScreen subject="appointment" />;
  return <AppointmentDetail appointment={appointment} pet={pet} />;
}
