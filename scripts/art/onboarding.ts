import type { SampleKey } from '@/data/samples/garments';

import { EVERGREEN, GOLD, PAPER } from './brand';
import { drawGarment, GROUND } from './lookbook';
import { blurred, clipped, dot, line, placed, repeat, shape, type Svg } from './pen';

export const SCENE = { width: 720, height: 560 };

const rounded = (x: number, y: number, width: number, height: number, radius: number): string =>
  `M${x + radius},${y} h${width - 2 * radius} q${radius},0 ${radius},${radius} v${height - 2 * radius} q0,${radius} ${-radius},${radius} h${2 * radius - width} q${-radius},0 ${-radius},${-radius} v${2 * radius - height} q0,${-radius} ${radius},${-radius}Z`;

const lifted = (path: string, fill: string): Svg =>
  blurred(10, placed('translate(0 10)', shape(path, '#1A1014', 0.2))) + shape(path, fill);

/** A grid tile with its middle at x, y. */
function tile(key: SampleKey, x: number, y: number, width: number, turn = 0): Svg {
  return placed(
    `translate(${x} ${y}) rotate(${turn}) scale(${width / 400}) translate(0 -250)`,
    clipped(rounded(-200, 0, 400, 500, 44), GROUND, drawGarment(key)),
  );
}

function card(key: SampleKey, x: number, y: number, width: number, turn: number): Svg {
  const [outerWidth, outerHeight] = [width + 14, width * 1.25 + 14];
  const frame = rounded(-outerWidth / 2, -outerHeight / 2, outerWidth, outerHeight, width / 9 + 6);
  return placed(
    `translate(${x} ${y}) rotate(${turn})`,
    lifted(frame, '#FFFFFF'),
    tile(key, 0, 0, width),
  );
}

const badge = (x: number, y: number, radius: number, ...icon: Svg[]): Svg =>
  placed(
    `translate(${x} ${y}) scale(${radius / 40})`,
    dot(0, 0, 45, '#FFFFFF'),
    dot(0, 0, 40, EVERGREEN),
    ...icon,
  );

const catalog: Svg =
  card('breton', 150, 300, 200, -10) +
  card('wrapDress', 570, 300, 200, 10) +
  card('trench', 360, 262, 280, 0) +
  badge(
    360,
    452,
    46,
    line('M-19,-10 H-10 L-6,-16 H6 L10,-10 H19 V15 H-19Z M0,-6 a8,8 0 1 0 .01,0', PAPER, 3.4),
  );

const WORN: readonly (SampleKey | null)[] = [
  'oxford',
  'skirt',
  'cardigan',
  null,
  'trench',
  'breton',
  'blazer',
  'wrapDress',
  'denimJacket',
  'sweater',
  'blouse',
  'puffer',
  null,
  null,
  null,
];

const log: Svg =
  lifted(rounded(50, 50, 480, 430, 32), '#FFFFFF') +
  line('M84,94 h110', EVERGREEN, 14) +
  repeat(WORN.length, (day) => {
    const [x, y] = [114 + (day % 5) * 88, 180 + Math.floor(day / 5) * 112];
    const key = WORN[day];
    return key ? tile(key, x, y, 80) : shape(rounded(x - 40, y - 50, 80, 100, 9), '#F0EDE8');
  }) +
  line(rounded(252, 356, 76, 96, 9), EVERGREEN, 4) +
  line('M278,404 h24 M290,392 v24', EVERGREEN, 4) +
  card('jeans', 590, 350, 160, 9) +
  card('cardigan', 462, 400, 160, -7) +
  badge(640, 250, 34, line('M-16,1 L-5,12 L17,-11', PAPER, 5));

const IN_PHONE: readonly SampleKey[] = [
  'wrapDress',
  'breton',
  'tote',
  'cardigan',
  'jeans',
  'boots',
];

const privacy: Svg =
  `<g opacity=".22">${dot(360, 280, 250, '#8FC7B3')}${dot(360, 280, 196, '#8FC7B3')}</g>` +
  lifted(rounded(238, 36, 244, 480, 46), '#4A4642') +
  shape(rounded(241, 39, 238, 474, 44), '#1F1C19') +
  clipped(
    rounded(249, 47, 222, 458, 36),
    shape(rounded(249, 47, 222, 458, 36), PAPER),
    ...IN_PHONE.map((key, index) =>
      tile(key, 309 + (index % 2) * 102, 156 + Math.floor(index / 2) * 126, 94),
    ),
  ) +
  line('M340,68 h40', '#1F1C19', 16) +
  badge(
    486,
    410,
    66,
    line('M-10,-4 V-11 a10,10 0 0 1 20,0 V-4', PAPER, 4),
    shape(rounded(-17, -5, 34, 27, 6), GOLD),
    dot(0, 6, 3.2, EVERGREEN),
    line('M0,7 v6', EVERGREEN, 2.8),
  );

/** On no ground, so that they suit both themes. */
export const ONBOARDING_SCENES = { catalog, log, privacy };
