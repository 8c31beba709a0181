// The appointment form's values, whose date and time are the household's.
import { appointmentFields, dateAt, field, instantOf, timeAt, toIso, type Appointment } from '@pet-care/core';
import { z } from 'zod';

export const momentSchema = z.object({
  date: z
    .string()
    .min(1, 'Choose a date.')
    .pipe(field.date.refine((date) => date > '1971', 'Enter a year after 1970.')),
  time: z.string().min(1, 'Choose a time.').pipe(field.timeOfDay),
  zone: z.string(),
});

const { type, title, clinic, notes } = appointmentFields;

export const appointmentFormSchema = z
  .object({ title, type, ...momentSchema.shape, clinic, notes })
  .transform(({ date, time, zone, ...rest }) => ({ ...rest, startsAt: toIso(instantOf(date, time, zone)) }));
export type AppointmentValues = z.input<typeof appointmentFormSchema>;
export type AppointmentEntry = z.output<typeof appointmentFormSchema>;

export const emptyValues = (zone: string): AppointmentValues => ({
  title: '',
  type: 'vet',
  date: '',
  time: '',
  zone,
  clinic: '',
  notes: '',
});

export const valuesOf = (appointment: Appointment, zone: string): AppointmentValues => ({
  title: appointment.title,
  type: appointment.type,
  date: dateAt(Date.parse(appointment.startsAt), zone),
  time: timeAt(Date.parse(appointment.startsAt), zone),
  zone,
  clinic: appointment.clinic ?? '',
  notes: appointment.notes ?? '',
});

/** The next one has the same name and place. When it is due is the vet's to say, and the notes were for one visit. */
export const valuesAfter = (appointment: Appointment, zone: string): AppointmentValues => ({
  ...valuesOf(appointment, zone),
  date: '',
  time: '',
  notes: '',
});
