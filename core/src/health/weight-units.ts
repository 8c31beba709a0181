// Weights are stored in whole grams. A unit only changes how they are shown.

export const WEIGHT_UNITS = ['kg', 'lb', 'g'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const GRAMS_IN = { kg: 1000, lb: 453.592, g: 1, oz: 453.592 / 16 } as const;

/** Kilograms and pounds take one decimal, but under a tenth they take the digits that they need. */
export function describeWeight(grams: number, unit: WeightUnit): string {
  if (unit === 'g') return `${grams} g`;
  const tenths = (grams * 10) / GRAMS_IN[unit];
  return `${tenths >= 1 ? (Math.round(tenths) / 10).toFixed(1) : Number((tenths / 10).toPrecision(2))} ${unit}`;
}

/** The number that a form shows for a stored weight. In pounds it is rounded. */
export const weightAsTyped = (grams: number, unit: WeightUnit): string =>
  String(Number((grams / GRAMS_IN[unit]).toFixed(unit === 'lb' ? 2 : 3)));

/** "+0.2 kg (+4.8%)", "−4 g (−11.4%)" or "No change". */
export function describeWeightChange(before: number, after: number, unit: WeightUnit): string {
  if (before === after) return 'No change';
  const [sign, size] = [after > before ? '+' : '−', Math.abs(after - before)];
  const percent = ((size / before) * 100).toFixed(1);
  const amount = describeWeight(size, unit === 'kg' && size < 100 ? 'g' : unit);
  return `${sign}${amount} (${percent === '0.0' ? 'under 0.1' : sign + percent}%)`;
}
