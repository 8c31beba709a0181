// Amounts as people type them, and exact to a thousandth.

const FRACTION_GLYPHS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
  '⅛': '1/8',
};

export const toThousandths = (amount: number): number => Math.round(amount * 1000);

export const addAmounts = (first: number, second: number): number =>
  (toThousandths(first) + toThousandths(second)) / 1000;

type Reading = { value: number } | { problem: string };

function readDecimal(value: number): Reading {
  if (value < 0) return { problem: "An amount can't be negative." };
  const exact = toThousandths(value) / 1000;
  return Math.abs(exact - value) < 1e-9 ? { value: exact } : { problem: 'Use at most three decimal places.' };
}

export function readAmount(typed: number | string): Reading {
  if (typeof typed === 'number') return readDecimal(typed);
  const text = typed
    .replace(/[½¼¾⅓⅔⅛]/g, (glyph) => ` ${FRACTION_GLYPHS[glyph]}`)
    .normalize('NFKC')
    .trim();
  if (text === '') return { problem: 'Enter an amount.' };
  if (/^[-−]/.test(text)) return readDecimal(-1);

  const fraction = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/.exec(text);
  if (fraction) {
    const [, whole = '0', above, below] = fraction;
    if (Number(below) === 0) return { problem: "A fraction can't be divided by 0." };
    return { value: toThousandths(Number(whole) + Number(above) / Number(below)) / 1000 };
  }

  if (/^[\d.,]+$/.test(text) && text.split(/[.,]/).length > 2) {
    return { problem: `"${text}" has more than one decimal mark.` };
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { problem: 'Enter a number, such as 1, 1.5 or ½.' };
  const value = Number(text.replace(',', '.'));
  // A comma before three digits groups thousands in some countries, and a point does in others.
  if (/^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/.test(text)) {
    return { problem: `"${text}" could mean ${value} or ${text.replace(/[.,]/, '')}. Type the one you mean.` };
  }
  return readDecimal(value);
}

const QUARTERS: Record<number, string> = { 250: '¼', 500: '½', 750: '¾' };

/** "½ tablet", "2 tablets", "1.5 ml". Measures keep their decimals and take no plural. */
export function describeAmount(amount: number, unit: string): string {
  const countable = /^(dose|tablet|pill|capsule|chew|drop|sachet|pipette|scoop|puff|unit)s?$/i.exec(unit)?.[1];
  if (!countable) return `${amount} ${unit}`;
  const quarter = QUARTERS[toThousandths(amount) % 1000];
  const number = quarter ? `${Math.floor(amount) || ''}${quarter}` : String(amount);
  return `${number} ${countable}${amount > 0 && amount <= 1 ? '' : 's'}`;
}
