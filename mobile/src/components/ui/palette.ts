import { Appearance } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '@/theme';

const systemPalette = (): Palette => PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];

// One listener for the app. On the web, useColorScheme adds one for each component at each render.
const usePaletteStore = create(systemPalette);
Appearance.addChangeListener(() => usePaletteStore.setState(systemPalette(), true));

export const usePalette = (): Palette => usePaletteStore();
