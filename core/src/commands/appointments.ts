import type { z } from 'zod';
import type { newAppointmentInput } from '../records/appointment';
import { entryRules } from './entries';

export const appointmentRules = entryRules<'appointments', z.output<typeof newAppointmentInput>>(
  'appointments',
  (appointment) => appointment,
);
