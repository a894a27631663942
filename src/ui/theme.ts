import {
  Appearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { createSignal, useSignal } from './signal';

const light = {
  background: '#FAF8F5',
  surface: '#FFFFFF',
  tile: '#F0EDE8',
  /** Behind a garment. In the dark it is light enough for a black cut-out to show. */
  backdrop: '#F0EDE8',
  ink: '#1F1C19',
  muted: '#68625A',
  accent: '#2F5D50',
  onAccent: '#FFFFFF',
  accentWash: '#E3ECE7',
  danger: '#B3261E',
  dangerWash: '#F9E9E6',
  outline: '#8A837A',
  hairline: '#E4DFD7',
  scrim: 'rgba(21, 20, 18, 0.5)',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  background: '#151412',
  surface: '#201E1B',
  tile: '#2B2926',
  backdrop: '#524E49',
  ink: '#F2EEE8',
  muted: '#ABA49A',
  accent: '#8FC7B3',
  onAccent: '#12211C',
  accentWash: '#21302A',
  danger: '#F2A097',
  dangerWash: '#38211E',
  outline: '#827B72',
  hairline: '#35322E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

/** For slices that stand for no garment's color. They differ in lightness as well as in hue. */
export const SERIES = {
  light: ['#2F5D50', '#E0AE4C', '#B5533A', '#6C9BCB', '#5F3564', '#A9CFA0', '#F0B9C4', '#8A837A'],
  dark: ['#8FC7B3', '#D9A23C', '#C9593F', '#4F80C4', '#C9A6E6', '#4A7A45', '#FADADD', '#827B72'],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = 12;
export const TOUCH_TARGET = 48;
/** Width over height. */
export const TILE_ASPECT = 4 / 5;
/** How wide content grows on a tablet or desktop: text and forms, and grids. */
export const MAX_WIDTH = { reading: 680, wide: 1120 } as const;

const readScheme = (): keyof typeof palettes =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

// One listener for all. `useColorScheme` would add one for every text and icon, and on the web it
// misses a change made while its screen is hidden.
const currentScheme = createSignal(readScheme());
Appearance.addChangeListener(() => currentScheme.set(readScheme()));

export function useScheme(): keyof typeof palettes {
  return useSignal(currentScheme);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook that gives these styles in the present color scheme. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets: Partial<Record<keyof typeof palettes, T>> = {};
  const sheetFor = (scheme: keyof typeof palettes): T =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
