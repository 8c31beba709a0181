// What the weight chart shows, on screen and on paper.
import type { Weight } from '../records/weight';
import { DAY, dayInMonth, monthDayOf, monthOf } from '../time/calendar';
import { dateAt, dayAt, formatDate, instantOn } from '../time/zones';
import { GRAMS_IN, describeWeight, type WeightUnit } from './weight-units';

export const CHART_RANGES = ['1M', '6M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const MONTHS: Record<ChartRange, number | undefined> = { '1M': 1, '6M': 6, '1Y': 12, All: undefined };
/** The chart is cut into this many spans of time. Each keeps its lightest and its heaviest weight. */
const SPANS = 60;
const MOST_STEPS = 4;
const FINEST_STEP: Record<WeightUnit, number> = { kg: 0.001, lb: 0.002, g: 1 };
/** The axis covers at least this share of the weight, so that a wobble doesn't look like a cliff. */
const LEAST_SPREAD = 0.04;

/** Both run from 0 to 1: `x` along the time axis, and `y` up the weight axis. */
export interface ChartPoint {
  x: number;
  y: number;
}

export interface WeightChart {
  /** Oldest first. */
  points: ChartPoint[];
  /** Evenly spaced, from the bottom up. */
  weightLabels: string[];
  /** Evenly spaced, from the left edge to the right. One alone is in the middle. */
  dateLabels: string[];
  /** Too many points to mark each one. */
  isDense: boolean;
  /** For those who can't see it. */
  description: string;
}

interface Sample {
  at: number;
  grams: number;
}

const lighter = (a: Sample, b: Sample): Sample => (b.grams < a.grams ? b : a);
const heavier = (a: Sample, b: Sample): Sample => (b.grams > a.grams ? b : a);

function thinned(samples: Sample[], xOf: (sample: Sample) => number): Sample[] {
  if (samples.length <= 2 * SPANS) return samples;
  const extremes = new Map<number, [Sample, Sample]>();
  for (const sample of samples) {
    const span = Math.floor(xOf(sample) * SPANS);
    const [low, high] = extremes.get(span) ?? [sample, sample];
    extremes.set(span, [lighter(low, sample), heavier(high, sample)]);
  }
  const kept = new Set([samples[0], samples.at(-1), ...[...extremes.values()].flat()]);
  return samples.filter((sample) => kept.has(sample));
}

/** Round marks around the weights. They don't start at zero, which would hide a small animal's loss. */
function weightAxis(least: number, most: number, unit: WeightUnit): { bottom: number; top: number; labels: string[] } {
  const padding = Math.max((most * LEAST_SPREAD - (most - least)) / 2, (most - least) / 50);
  const [low, high] = [Math.max(0, least - padding), most + padding];
  const power = 10 ** Math.floor(Math.log10((high - low) / MOST_STEPS));
  const step = [1, 2, 5, 10, 20]
    .map((multiple) => Math.max(multiple * power, FINEST_STEP[unit]))
    .find((size) => Math.ceil(high / size) - Math.floor(low / size) <= MOST_STEPS)!;
  const [first, last] = [Math.floor(low / step), Math.ceil(high / step)];
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const labels = Array.from({ length: last - first + 1 }, (_, index) => ((first + index) * step).toFixed(decimals));
  return { bottom: first * step, top: last * step, labels };
}

function dateAxis(start: number, end: number, zone: string): string[] {
  const pattern = end - start > 300 * DAY ? 'MMM YYYY' : 'D MMM';
  const [first, middle, last] = [start, (start + end) / 2, end].map((at) => formatDate(dateAt(at, zone), pattern));
  return first === middle || middle === last ? [...new Set([first!, last!])] : [first!, middle!, last!];
}

/** `weights` are newest first. There is no chart when none of them is in the range. */
export function buildWeightChart(
  weights: readonly Weight[],
  { range, unit, zone, today }: { range: ChartRange; unit: WeightUnit; zone: string; today: number },
): WeightChart | undefined {
  const months = MONTHS[range];
  const since = months && instantOn(dayInMonth(monthOf(today) - months, monthDayOf(today)), '00:00', zone);
  const samples = weights
    .map(({ measuredAt, grams }) => ({ at: Date.parse(measuredAt), grams }))
    .filter(({ at }) => at >= (since ?? -Infinity))
    .reverse();
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return undefined;

  const start = since ?? first.at;
  const end = since && dayAt(last.at, zone) < today ? instantOn(today, '12:00', zone) : last.at;
  const xOf = ({ at }: Sample): number => (end === start ? 0.5 : (at - start) / (end - start));
  const [least, most] = [samples.reduce(lighter).grams, samples.reduce(heavier).grams];
  const { bottom, top, labels } = weightAxis(least / GRAMS_IN[unit], most / GRAMS_IN[unit], unit);
  const say = (grams: number): string => describeWeight(grams, unit);
  return {
    points: thinned(samples, xOf).map((sample) => ({
      x: xOf(sample),
      y: (sample.grams / GRAMS_IN[unit] - bottom) / (top - bottom),
    })),
    weightLabels: labels,
    dateLabels: dateAxis(start, end, zone),
    isDense: samples.length > 30,
    description:
      first === last
        ? `One weight, ${say(last.grams)}`
        : `${samples.length} weights, from ${say(first.grams)} to ${say(last.grams)}. Lowest ${say(least)}, highest ${say(most)}`,
  };
}
