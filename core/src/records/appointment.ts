import { z } from 'zod';
import * as field from '../input/fields';
import { entryIds, entrySchema } from './entry';

export const APPOINTMENT_TYPES = ['vet', 'vaccine', 'surgery', 'grooming'] as const;
export type AppointmentType = (typeof APPOINTMENT_TYPES)[number];

/** How many elapsed hours before an appointment each of its alerts rings. */
export const APPOINTMENT_ALERT_HOURS = [24, 2] as const;

export const appointmentSchema = entrySchema.extend({
  type: z.enum(APPOINTMENT_TYPES),
  title: z.string(),
  startsAt: z.string(),
  clinic: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Appointment = z.output<typeof appointmentSchema>;

export const appointmentFields = {
  type: field.oneOf(APPOINTMENT_TYPES),
  title: field.text(120, 'Give the appointment a title.'),
  startsAt: field.instant,
  clinic: field.orNone(field.text(120)),
  notes: field.orNone(field.text(2000)),
};

export const newAppointmentInput = z.object({
  ...entryIds,
  ...appointmentFields,
  clinic: appointmentFields.clinic.default(null),
  notes: appointmentFields.notes.default(null),
});
export const appointmentEditInput = field.changesTo(appointmentFields);
