import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const SERIF = 'Fraunces_600SemiBold';

/** Phones scale text by themselves. Browsers only scale sizes given in rem. */
function scalable(points: number, mostScale = 5): number {
  const css = `min(${points / 16}rem, ${points * mostScale}px)`;
  return Platform.OS === 'web' ? (css as unknown as number) : points;
}

/** Text that is large already grows only this much, as the systems' own titles do. */
export const MOST_DISPLAY_SCALE = 1.35;

function sized(size: number, line: number, style?: TextStyle, mostScale?: number): TextStyle {
  return { fontSize: scalable(size, mostScale), lineHeight: scalable(line, mostScale), ...style };
}

const serif = Platform.OS === 'web' ? `${SERIF}, Georgia, serif` : SERIF;

export const typography = StyleSheet.create({
  /** The year on its cover. */
  poster: sized(84, 92, { fontFamily: serif, letterSpacing: -3 }, 1),
  /** Tab titles and big numbers. */
  display: sized(32, 40, { fontFamily: serif, letterSpacing: -0.5 }, MOST_DISPLAY_SCALE),
  /** Screen and section titles, and a chart's finding. */
  title: sized(22, 28, { fontFamily: serif, letterSpacing: -0.2 }),
  heading: sized(17, 22, { fontWeight: '600' }),
  body: sized(17, 24),
  label: sized(15, 20, { fontWeight: '600' }),
  detail: sized(15, 21),
  caption: sized(13, 18),
  captionStrong: sized(13, 18, { fontWeight: '600' }),
});

export const INPUT_FONT_SIZE = scalable(17);
