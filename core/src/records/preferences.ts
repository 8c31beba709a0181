// What one person has chosen on one device. It never reaches the server.
import { z } from 'zod';

export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
});
export type Preferences = z.output<typeof preferencesSchema>;
