import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { later } from '@/components/shell/later';
import { useMay, useView } from '@/components/shell/use-device';
import { MissingScreen } from '@/components/ui/empty-state';

const AppointmentForm = later('AppointmentForm');

export default function NewAppointmentRoute(): ReactNode {
  const { petId, after = '' } = useLocalSearchParams<{ petId: string; after?: string }>();
  const { pets, appointments } = useView().records;
  const pet = pets[petId];
  const mayAdd = useMay(pet?.householdId, 'record');
  return pet && mayAdd ? <AppointmentForm pet={pet} after={appointments[after]} /> : <MissingScreen subject="pet" />;
}
