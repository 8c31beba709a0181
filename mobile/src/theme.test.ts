import { expect, test } from 'vitest';
import { PALETTES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5 on each of its grounds', (_, palette) => {
  const pairs = ['muted', 'sky', 'done', 'attention', 'danger'].flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
    [tone, `${tone}Wash`],
    ['ink', `${tone}Wash`],
  ]);
  for (const pair of [...pairs, ['ink', 'page'], ['onInk', 'ink']]) {
    const [text, ground] = pair.map((name) => luminance(palette[name]));
    expect(Math.max(text / ground, ground / text), pair.join(' on ')).toBeGreaterThanOrEqual(4.5);
  }
});
