import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const AppointmentDetail = later('AppointmentDetail');

export default function AppointmentRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { pets, appointments } = useView().records;
  const appointment = appointments[id];
  const pet = appointment && pets[appointment.petId];
  if (!pet || pet.archived) return <MissingScreen subject="appointment" />;
  return <AppointmentDetail appointment={appointment} pet={pet} />;
}
