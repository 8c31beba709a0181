// Every colour, size and shadow in the app.

export const PALETTES = {
  light: {
    page: '#F5F8F9',
    card: '#FFFFFF',
    line: '#DFE7EA',
    outline: '#7C8B93',
    ink: '#152126',
    onInk: '#FFFFFF',
    muted: '#55636B',
    mutedWash: '#EDF2F4',
    glow: '#47B9E2',
    sky: '#0D678A',
    skyWash: '#DDF3FB',
    done: '#1C6B43',
    doneWash: '#E3F4EA',
    attention: '#855000',
    attentionWash: '#FDF1DC',
    danger: '#AC2F3D',
    dangerWash: '#FCE9EB',
  },
  dark: {
    page: '#0E171B',
    card: '#17232A',
    line: '#2A3A42',
    outline: '#74868F',
    ink: '#EAF2F5',
    onInk: '#152126',
    muted: '#A6B6BE',
    mutedWash: '#203038',
    glow: '#47B9E2',
    sky: '#86D3F0',
    skyWash: '#133341',
    done: '#7FD6A4',
    doneWash: '#15312A',
    attention: '#F2C178',
    attentionWash: '#372A13',
    danger: '#F6A0A9',
    dangerWash: '#3C1E24',
  },
};
export type Palette = typeof PALETTES.light;
export type Colour = keyof Palette;

/** A text colour that has a matching wash to sit on. */
export type Tone = 'muted' | 'sky' | 'done' | 'attention' | 'danger';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { field: 16, card: 20, summary: 28, pill: 999 } as const;
export const size = { target: 44, field: 50, column: 720, tabBar: 64 } as const;
export const pace = { gentle: 240 } as const;

export const lettering = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '600', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;

export const lift = {
  resting: { boxShadow: '0 2px 12px rgba(21, 33, 38, 0.04)' },
  floating: { boxShadow: '0 8px 28px rgba(21, 33, 38, 0.14)' },
} as const;

export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
export const pressedLook = { opacity: 0.65 } as const;

export const sheetCorners = { borderTopLeftRadius: corner.summary, borderTopRightRadius: corner.summary };
