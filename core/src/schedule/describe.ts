// A schedule in plain words.
import { describeAmount } from '../input/amount';
import type { Schedule } from '../records/schedule';
import { WEEKDAY_NAMES, capitalise, describeDay, listInWords, plural } from '../time/wording';
import { formatDate } from '../time/zones';

function everyNDays(days: number): string {
  if (days === 1) return 'every day';
  if (days === 2) return 'every other day';
  if (days === 7) return 'every week';
  return `every ${days % 7 === 0 ? plural(days / 7, 'week') : plural(days, 'day')}`;
}

function monthly(monthDay: number, monthsApart: number): string {
  const ordinal = formatDate(`2000-01-${String(monthDay).padStart(2, '0')}`, 'Do');
  const rhythm = monthsApart === 1 ? 'every month' : `every ${monthsApart} months`;
  return `${rhythm} on the ${ordinal}${monthDay > 28 ? " (or the month's last day)" : ''}`;
}

function describePattern(schedule: Schedule, unit: string): string {
  if (schedule.repeat === 'as_needed') return 'as needed, with no alarms';
  if (schedule.steps) {
    return schedule.steps
      .map(({ dosesPerIntake, everyNDays: daysApart, times, days }) => {
        const amount = describeAmount(dosesPerIntake, unit);
        return `${amount} ${everyNDays(daysApart)} at ${listInWords(times)} for ${plural(days, 'day')}`;
      })
      .join(', then ');
  }
  const days = schedule.monthDay
    ? monthly(schedule.monthDay, schedule.everyNMonths ?? 1)
    : schedule.weekdays && schedule.weekdays.length < 7
      ? `every ${listInWords(schedule.weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1]!))}`
      : everyNDays(schedule.everyNDays ?? 1);
  return `${days} at ${listInWords(schedule.times)}`;
}

export function describeSchedule(schedule: Schedule, today: string, unit = 'dose'): string {
  const { startDate, endDate } = schedule;
  const parts = [
    describePattern(schedule, unit),
    startDate > today && `from ${describeDay(startDate, today)}`,
    endDate && `until ${describeDay(endDate, today)}`,
  ];
  return capitalise(parts.filter(Boolean).join(', '));
}
