import { line, placed, shape, type Svg } from './pen';

export const EVERGREEN = '#2F5D50';
export const MINT = '#8FC7B3';
export const PAPER = '#FAF8F5';
export const GOLD = '#E3B65B';

/** A hanger with a tag, inside a circle of radius 40 around the origin. */
export function mark(hangerColor: string, tagColor: string): Svg {
  const tag = `<path fill="${tagColor}" fill-rule="evenodd" d="M-1.6,0 H1.6 Q2.4,0 3,.7 L6,4.4 Q6.5,5 6.5,6 V17 Q6.5,19 4.5,19 H-4.5 Q-6.5,19 -6.5,17 V6 Q-6.5,5 -6,4.4 L-3,.7 Q-2.4,0 -1.6,0Z M0,3 a1.5,1.5 0 1 0 .01,0Z"/>`;
  return (
    placed('translate(13 16) rotate(-12)', line('M0,-6 V3.5', tagColor, 1.1), tag) +
    line(
      'M-7.5,-25.5 C-7.5,-35.5 7.5,-35.5 7.5,-25.5 C7.5,-19.5 0,-19.5 0,-12.5 M0,-12.5 L-33,5 C-36.5,7 -35.5,11 -31.5,11 H31.5 C35.5,11 36.5,7 33,5Z',
      hangerColor,
      3.8,
    )
  );
}

/** Fills the square from -50 to 50. */
export const ICON_GROUND: Svg = `
  <linearGradient id="icon" x2=".4" y2="1">
    <stop stop-color="#3A7060"/><stop offset="1" stop-color="#264D42"/>
  </linearGradient>
  ${shape('M-50,-50h100v100h-100Z', 'url(#icon)')}`;
