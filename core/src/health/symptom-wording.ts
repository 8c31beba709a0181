// A symptom's severity and length in words, and how often each sign was logged.
import type { Symptom } from '../records/symptom';

/** Severity 1 to 3. */
export const SEVERITY_WORDS = ['Mild', 'Moderate', 'Severe'] as const;

export const describeSeverity = ({ severity }: Symptom): string | undefined => SEVERITY_WORDS[(severity ?? 0) - 1];

/** "45 s" or "2 min 30 s". */
export function describeSymptomLength({ durationSeconds }: Symptom): string | undefined {
  if (durationSeconds === null) return undefined;
  const [minutes, seconds] = [Math.floor(durationSeconds / 60), durationSeconds % 60];
  return [minutes && `${minutes} min`, seconds && `${seconds} s`].filter(Boolean).join(' ');
}

/** The most frequent first. */
export function countSigns(symptoms: readonly Symptom[]): [type: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { type } of symptoms) counts.set(type, (counts.get(type) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}
