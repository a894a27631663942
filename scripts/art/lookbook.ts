import sharp, { type Sharp } from 'sharp';

import type { SamplePhotoKey } from '@/data/samples/photos';

import { crossbody, hat, scarf, tote } from './garments/accessories';
import { jeans, shorts, skirt, trousers } from './garments/bottoms';
import { slipDress, wrapDress } from './garments/dresses';
import { denimJacket, puffer } from './garments/jackets';
import { breton, cardigan, sweater, tee, turtleneck } from './garments/knits';
import { blouse, oxford } from './garments/shirts';
import { boots, pumps, sneakers } from './garments/shoes';
import { blazer, trench } from './garments/tailoring';
import { placed, type Drawing, type Svg } from './pen';

/** Each garment's drawing, and its color in the sample wardrobe. */
const DRAWINGS: Readonly<Record<SamplePhotoKey, readonly [Drawing, string]>> = {
  blackTote: [tote, '#34312F'],
  blazer: [blazer, '#A9A49C'],
  blouse: [blouse, '#E8B2B0'],
  boots: [boots, '#8A4F2B'],
  breton: [breton, '#27406E'],
  cardigan: [cardigan, '#DBA637'],
  crossbody: [crossbody, '#35604D'],
  darkJeans: [jeans, '#26395C'],
  denimJacket: [denimJacket, '#6289B3'],
  graySweater: [sweater, '#A6A39E'],
  greenDress: [wrapDress, '#4A7A5C'],
  hat: [hat, '#E2C48C'],
  jeans: [jeans, '#3A5C8A'],
  navyCardigan: [cardigan, '#34466E'],
  oxford: [oxford, '#8FB2DC'],
  puffer: [puffer, '#DB7134'],
  pumps: [pumps, '#B02A33'],
  scarf: [scarf, '#B5322F'],
  shorts: [shorts, '#D2B994'],
  skirt: [skirt, '#3F7560'],
  slipDress: [slipDress, '#77508C'],
  sneakers: [sneakers, '#FAF8F3'],
  sweater: [sweater, '#B5563C'],
  tee: [tee, '#FBFAF7'],
  tote: [tote, '#AE6C38'],
  trench: [trench, '#CDAC7C'],
  trousers: [trousers, '#302F34'],
  turtleneck: [turtleneck, '#2E2D31'],
  wineHeels: [pumps, '#74222F'],
  wrapDress: [wrapDress, '#BC3B34'],
};

/** Dark enough to set off a white shirt, and soft enough not to glare in the dark theme. */
export const GROUND = `
  <radialGradient id="ground" cx=".42" cy=".36" r=".85">
    <stop stop-color="#ECE7DF"/><stop offset="1" stop-color="#DDD6CA"/>
  </radialGradient>
  <rect x="-200" width="400" height="500" fill="url(#ground)"/>`;

/** The garment alone, with the shadow that it casts. */
export function drawGarment(key: SamplePhotoKey, color = DRAWINGS[key][1]): Svg {
  return `
    <filter id="cast" filterUnits="userSpaceOnUse" x="-200" y="0" width="400" height="500" color-interpolation-filters="sRGB">
      <feDropShadow dx="3" dy="7" stdDeviation="7" flood-color="#3A2A1C" flood-opacity=".24"/>
    </filter>
    <g filter="url(#cast)">${placed('translate(0 250) scale(1.05) translate(0 -250)', DRAWINGS[key][0](color))}</g>`;
}

export function rasterize(picture: Svg, viewBox: string, width: number, height: number): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${width}" height="${height}">${picture}</svg>`,
    ),
  );
}

/** The garment on nothing, at 4:5. */
export function cutOut(key: SamplePhotoKey, width: number): Sharp {
  return rasterize(drawGarment(key), '-200 0 400 500', width, width * 1.25);
}

/** The garment on the lookbook's ground, at 4:5. */
export function photograph(key: SamplePhotoKey, width: number, color?: string): Sharp {
  return rasterize(GROUND + drawGarment(key, color), '-200 0 400 500', width, width * 1.25);
}
