import sharp from 'sharp';

const OUTLINES = {
  tShirt:
    'M205 110 Q250 160 295 110 L375 135 L455 240 L395 280 L360 235 L368 520 Q250 535 132 520 L140 235 L105 280 L45 240 L125 135 Z',
  pants: 'M165 60 Q250 72 335 60 L360 200 L385 590 L295 595 L250 230 L205 595 L115 590 L140 200 Z',
};

export type Scene = { garment: keyof typeof OUTLINES; fill: string; floor?: string; tilt?: number };

/** A JPEG of a plain garment laid on floorboards, which the real model can read. */
export function garmentScene({
  garment,
  fill,
  floor = '#c9a878',
  tilt = 0,
}: Scene): Promise<Buffer> {
  const boards = [60, 160, 260, 360, 460].map((x) => `M${x} 0 V650`).join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="650">
    <rect width="500" height="650" fill="${floor}"/>
    <path d="${boards}" stroke="black" stroke-opacity="0.15" stroke-width="2"/>
    <path d="${OUTLINES[garment]}" fill="${fill}" transform="rotate(${tilt} 250 325)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
