// What one person has chosen on one device. It never reaches the server.
import { z } from 'zod';

/** Each has a file of that name in the app. */
export const BUNDLED_SOUNDS = ['chime', 'marimba', 'pulse'] as const;
export const SOUNDS = ['default', ...BUNDLED_SOUNDS] as const;
export type Sound = (typeof SOUNDS)[number];

const alarmSettingSchema = z.object({ muted: z.boolean(), nag: z.boolean(), sound: z.enum(SOUNDS) });
export type AlarmSetting = z.output<typeof alarmSettingSchema>;

export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb']).default('kg'),
  /** By pet or task id. What a task leaves out comes from its pet. */
  alarms: z.record(z.string(), alarmSettingSchema.partial()).default({}),
  /** Null until the person has answered the offer. */
  stayConnected: z.boolean().nullable().default(null),
});
export type Preferences = z.output<typeof preferencesSchema>;
export type AlarmChoices = Preferences['alarms'];
