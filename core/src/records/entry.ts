// An entry is one dated thing in a pet's file: a weight, a symptom, a document or an appointment.
import { z } from 'zod';
import * as field from '../input/fields';

export const ENTRY_TABLES = ['weights', 'symptoms', 'documents', 'appointments'] as const;
export type EntryTable = (typeof ENTRY_TABLES)[number];

export const entrySchema = z.object({
  id: z.string(),
  householdId: z.string(),
  petId: z.string(),
  createdBy: z.string(),
});

export const entryIds = { id: field.id, petId: field.id };

export const entryNameSchema = z.object({ table: z.enum(ENTRY_TABLES), id: z.string() });
export type EntryName = z.output<typeof entryNameSchema>;
