import { zodResolver } from '@hookform/resolvers/zod';
import { APPOINTMENT_TYPES, instantOf, kindOf, matchesTyped, type Appointment, type Pet } from '@pet-care/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { useHouseholdDay } from '@/components/pets/use-household-day';
import { useView } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { changedFields } from '@/components/ui/changed-fields';
import type { Option } from '@/components/ui/chips';
import { FormChoice, FormPicker, FormText } from '@/components/ui/form-fields';
import { FormScreen } from '@/components/ui/form-screen';
import { goBack } from '@/components/ui/screen';
import { AS_IF_TYPED, Suggestions } from '@/components/ui/suggestions';
import { Caption } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { AlertTimes } from './alert-times';
import { APPOINTMENT_TYPE_LOOKS } from './appointment-types';
import {
  appointmentFormSchema,
  emptyValues,
  momentSchema,
  valuesAfter,
  valuesOf,
  type AppointmentEntry,
  type AppointmentValues,
} from './appointment-values';

const TYPE_OPTIONS = APPOINTMENT_TYPES.map((type): Option<string> => [type, APPOINTMENT_TYPE_LOOKS[type].label]);
const CLINICS_SUGGESTED = 3;

function TitleSuggestions({ pet }: { pet: Pet }): ReactNode {
  const { setValue } = useFormContext<AppointmentValues>();
  const [type, typed] = useWatch<AppointmentValues, ['type', 'title']>({ name: ['type', 'title'] });
  // With nothing typed, those of the chosen type. Typing searches every type.
  const offered = kindOf(pet).appointments.filter((visit) =>
    typed.trim() ? visit.title !== typed && matchesTyped(visit.title, typed) : visit.type === type,
  );
  function pick(title: string): void {
    setValue('title', title, AS_IF_TYPED);
    setValue('type', offered.find((visit) => visit.title === title)!.type, AS_IF_TYPED);
  }
  return <Suggestions label="Suggested titles" words={offered.map(({ title }) => title)} onPick={pick} />;
}

function ClinicSuggestions({ householdId }: { householdId: string }): ReactNode {
  const { records } = useView();
  const { setValue } = useFormContext<AppointmentValues>();
  const typed = useWatch<AppointmentValues, 'clinic'>({ name: 'clinic' }) ?? '';
  const used = Object.values(records.appointments)
    .filter((appointment) => appointment.householdId === householdId)
    .sort((a, b) => (a.startsAt < b.startsAt ? 1 : -1))
    .flatMap(({ clinic }) => clinic ?? []);
  const offered = [...new Set(used)].filter((clinic) => clinic !== typed && matchesTyped(clinic, typed));
  return (
    <Suggestions
      label="Clinics used before"
      words={offered.slice(0, CLINICS_SUGGESTED)}
      onPick={(clinic) => setValue('clinic', clinic, AS_IF_TYPED)}
    />
  );
}

function AlertPreview({ householdId }: { householdId: string }): ReactNode {
  const { data: moment } = momentSchema.safeParse(useWatch());
  if (!moment) return <Banner tone="muted" icon="bell" message="Alerts ring 24 hours and 2 hours before." />;
  return <AlertTimes startsAt={instantOf(moment.date, moment.time, moment.zone)} householdId={householdId} />;
}

interface Props {
  pet: Pet;
  /** The one being edited. */
  appointment?: Appointment;
  /** A past one, of which this is the next. */
  after?: Appointment;
}

export function AppointmentForm({ pet, appointment, after }: Props): ReactNode {
  const { zone } = useHouseholdDay(pet);
  const [id] = useState(() => appointment?.id ?? engine.newId());
  const [initial] = useState(() => {
    if (appointment) return valuesOf(appointment, zone);
    return after ? valuesAfter(after, zone) : emptyValues(zone);
  });
  const form = useForm<AppointmentValues, unknown, AppointmentEntry>({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: initial,
  });

  async function save(entry: AppointmentEntry): Promise<() => void> {
    if (!appointment) {
      await engine.submit({ name: 'createAppointment', id, body: { ...entry, id, petId: pet.id } });
      // Going back would show the past visit again, with no sign of the new one.
      return after ? () => router.replace(`/appointment/${id}`) : goBack;
    }
    const body = changedFields(appointmentFormSchema.parse(initial), entry);
    if (body) await engine.submit({ name: 'editAppointment', id, body });
    return goBack;
  }

  return (
    <FormScreen
      title={appointment ? `Edit ${appointment.title}` : `New appointment for ${pet.name}`}
      form={form}
      save={save}
    >
      <Card>
        <FormChoice name="type" label="Type" options={TYPE_OPTIONS} />
        <FormText name="title" label="Title" />
        <TitleSuggestions pet={pet} />
      </Card>
      <Card>
        <FormPicker name="date" mode="date" label="Date" />
        <FormPicker name="time" mode="time" label="Time" />
        <Caption>{initial.zone !== engine.timeZone() && `Times are in ${initial.zone}.`}</Caption>
        <AlertPreview householdId={pet.householdId} />
      </Card>
      <Card>
        <FormText name="clinic" label="Clinic" hint="Optional." autoCapitalize="words" />
        <ClinicSuggestions householdId={pet.householdId} />
        <FormText name="notes" label="Notes" hint="Optional. Shown in the alerts." multiline />
      </Card>
    </FormScreen>
  );
}
