import { z } from 'zod';
import * as field from '../input/fields';

export const MOST_STOCK = 1_000_000;

export const medicationSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  petId: z.string(),
  name: z.string(),
  unit: z.string(),
  stockDoses: z.number(),
  /** The latest manual count already includes whatever happened before it. */
  countedAt: z.string().nullable(),
  deletedAt: z.string().nullable(),
});
export type Medication = z.output<typeof medicationSchema>;

export interface StockChange {
  medicationId: string;
  cause: 'opening' | 'dose' | 'undo' | 'refill' | 'count';
  amount: number;
  /** When the shelf changed, which for an undo is the time of the dose that it reverses. */
  happenedAt: string;
  userId: string;
}

export const medicationFields = {
  name: field.text(120, "Enter the medicine's name."),
  unit: field.text(20, 'Enter a unit, such as tablet or ml.'),
  stockDoses: field.amountUpTo(MOST_STOCK),
};

export const newMedicationInput = z.object({
  id: field.id,
  petId: field.id,
  ...medicationFields,
  unit: medicationFields.unit.default('dose'),
});
export const medicationEditInput = field.changesTo(medicationFields);
export const refillInput = z.object({
  doses: field.positiveAmountUpTo(MOST_STOCK),
  editedAt: field.instant.optional(),
});
