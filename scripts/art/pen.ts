import { createHash } from 'node:crypto';

/** SVG markup. Garments are drawn around x = 0, from -200 to 200 across and 0 to 500 down. */
export type Svg = string;

/** Draws a garment in a fabric's color, `#rrggbb`. */
export type Drawing = (color: string) => Svg;

export const BRASS = '#C9A45C';
export const HORN = '#5A4030';
export const PEARL = '#F6F2EA';

/** Equal definitions get equal ids, so drawings stay pure functions and can share one picture. */
export function idOf(definition: string): string {
  return `d${createHash('sha1').update(definition).digest('hex').slice(0, 10)}`;
}

export function mix(from: string, to: string, share: number): string {
  const channel = (at: number): string => {
    const [a = 0, b = 0] = [from, to].map((hex) => parseInt(hex.slice(at, at + 2), 16));
    return Math.round(a + (b - a) * share)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${[1, 3, 5].map(channel).join('')}`;
}

export const darker = (color: string, share: number): string => mix(color, '#1A1014', share);
export const lighter = (color: string, share: number): string => mix(color, '#FFFBF2', share);

export function repeat(count: number, draw: (index: number) => Svg): Svg {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export const placed = (transform: string, ...parts: Svg[]): Svg =>
  `<g transform="${transform}">${parts.join('')}</g>`;
export const mirrored = (...parts: Svg[]): Svg => placed('scale(-1 1)', ...parts);
export const bothSides = (...parts: Svg[]): Svg => mirrored(...parts) + parts.join('');

/** Closes the right half of an outline with its mirror image. Takes absolute M, L, Q and C. */
export function symmetric(half: string): string {
  const segments = half.split(/(?=[MLQC])/).map((segment) => ({
    command: segment.charAt(0),
    points: [...segment.matchAll(/(-?[\d.]+)[ ,](-?[\d.]+)/g)].map(
      ([, x, y]) => `${-Number(x)},${y}`,
    ),
  }));
  const back = segments.slice(1).map(({ command, points }, index) => {
    const controls = points.slice(0, -1).reverse();
    return `${command}${[...controls, segments[index]?.points.at(-1)].join(' ')}`;
  });
  return `${half} L${segments.at(-1)?.points.at(-1)} ${back.reverse().join(' ')}Z`;
}

export const shape = (path: string, fill: string, opacity = 1): Svg =>
  `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (path: string, color: string, width = 1, opacity = 1): Svg =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const dot = (x: number, y: number, radius: number, fill: string): Svg =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const stitches = (path: string, thread: string): Svg =>
  `<g stroke-dasharray="2.4 2">${line(path, thread, 0.75, 0.9)}</g>`;

/** A groove with a lit lower edge. */
export const seam = (path: string, color: string): Svg =>
  placed('translate(.5 .8)', line(path, lighter(color, 0.4), 0.8, 0.45)) +
  line(path, darker(color, 0.45), 0.8, 0.65);

export function button(x: number, y: number, color: string, radius = 3.6): Svg {
  return placed(
    `translate(${x} ${y}) scale(${radius / 4})`,
    dot(0.4, 1, 4.3, '#1A101440'),
    dot(0, 0, 4, darker(color, 0.22)),
    dot(0, -0.2, 3.4, lighter(color, 0.15)),
    dot(0, 0, 2.5, color),
    bothSides(dot(0.95, 0, 0.5, darker(color, 0.6))),
  );
}

export function buckle(x: number, y: number, width: number, height: number, color = BRASS): Svg {
  const frame = `M${x - width / 2},${y - height / 2}h${width}v${height}h${-width}Z M${x - width / 2},${y}h${width * 0.7}`;
  return placed('translate(.4 1)', line(frame, '#1A1014', 3, 0.3)) + line(frame, color, 2.2);
}

export function clipped(path: string, ...parts: Svg[]): Svg {
  const id = idOf(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${parts.join('')}</g>`;
}

export function blurred(radius: number, ...parts: Svg[]): Svg {
  return `<filter id="blur${radius}" x="-30%" y="-40%" width="160%" height="190%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter><g filter="url(#blur${radius})">${parts.join('')}</g>`;
}

/** A crease from one point to another that bows sideways: a shadow with a lit ridge beside it. */
export type Fold = [x1: number, y1: number, x2: number, y2: number, bow: number, width: number];

function crease([x1, y1, x2, y2, bow, width]: Fold, shadow: string, light: string): Svg {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const bowed = (by: number): string =>
    `${(x1 + x2) / 2 + ((y2 - y1) / length) * by},${(y1 + y2) / 2 - ((x2 - x1) / length) * by}`;
  const sliver = (from: number, to: number): string =>
    `M${x1},${y1} Q${bowed(from)} ${x2},${y2} Q${bowed(to)} ${x1},${y1}Z`;
  return (
    shape(sliver(bow, bow + width * 2), shadow, 0.27) +
    shape(sliver(bow, bow - width * 2.4), light, 0.2)
  );
}

export interface Finish {
  /** A texture or print, laid under the shading. */
  fabric?: Svg;
  folds?: Fold[];
  /** Soft marks such as fading or gloss. */
  glow?: Svg;
  /** How far the shading reaches in from the edge. */
  depth?: number;
  /** Sharp marks such as seams, cut off at the edge. */
  marks?: Svg;
}

/** One piece of cloth or leather: rounded by shading, and casting a shadow on what lies under it. */
export function panel(path: string, color: string, finish: Finish = {}): Svg {
  const { fabric = '', folds = [], glow = '', depth = 9, marks = '' } = finish;
  const shadow = darker(color, 0.62);
  const creases = folds.map((fold) => crease(fold, shadow, lighter(color, 0.55)));
  return [
    blurred(1.6, placed('translate(0 1.8)', shape(path, '#1A1014', 0.3))),
    shape(path, color),
    clipped(
      path,
      fabric,
      blurred(depth / 1.6, line(path, shadow, depth * 1.2, 0.26), glow),
      creases.length > 0 ? blurred(2.1, ...creases) : '',
      marks,
    ),
    line(path, darker(color, 0.42), 0.7, 0.7),
  ].join('');
}

/** A small piece, such as a cuff, collar or pocket. */
export const trim = (path: string, color: string, finish: Finish = {}): Svg =>
  panel(path, color, { depth: 3, ...finish });

/** The inside of a garment, seen through its neck or waist. */
export const lining = (path: string, color: string): Svg =>
  panel(path, darker(color, 0.24), { depth: 8 });

export const label = (y: number): Svg =>
  shape(`M-8,${y}h16v7h-16Z`, PEARL, 0.92) + line(`M-4.5,${y + 3.5}h9`, '#6B6258', 0.9);
