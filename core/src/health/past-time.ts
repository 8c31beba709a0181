/** For a time that a person typed. One that comes from a fast clock is clamped by the command instead. */
export function pastTimeProblem(instant: number, now: number): string | undefined {
  if (instant > now) return 'That is in the future. Enter when it happened.';
  if (instant < 0) return 'Enter a year from 1970 on.';
}
