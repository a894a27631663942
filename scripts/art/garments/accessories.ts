import { linen, tartan } from '../fabrics';
import {
  bothSides,
  BRASS,
  buckle,
  darker,
  dot,
  lighter,
  line,
  lining,
  panel,
  placed,
  repeat,
  stitches,
  symmetric,
  trim,
  type Drawing,
  type Svg,
} from '../pen';

function strap(path: string, color: string, width: number): Svg {
  return (
    line(path, darker(color, 0.45), width + 1.4) +
    line(path, color, width) +
    stitches(path, lighter(color, 0.4))
  );
}

export const tote: Drawing = (color) => {
  const thread = lighter(color, 0.5);
  const handle = darker(color, 0.22);
  return (
    strap('M-44,206 C-52,52 60,52 52,206', darker(color, 0.4), 8) +
    lining(symmetric('M0,186 Q80,186 130,198 L120,220 L0,220'), darker(color, 0.3)) +
    panel(
      symmetric('M0,208 Q80,208 131,198 C128,270 120,340 112,396 Q109,412 92,413 L0,415'),
      color,
      {
        depth: 18,
        glow: line('M-50,270 L-30,340', lighter(color, 0.45), 70, 0.3),
        folds: [
          [108, 404, 104, 250, -6, 6],
          [-108, 404, -104, 250, 6, 6],
        ],
        marks: bothSides(
          stitches(
            'M0,215 Q80,215 130,205 M124,208 C121,270 114,340 106,394 Q104,405 92,406 L0,408',
            thread,
          ),
        ),
      },
    ) +
    trim('M-36,290 H36 V346 Q36,356 26,356 H-26 Q-36,356 -36,346Z', color, {
      marks: stitches('M-32,292 V345 Q-32,352 -25,352 H25 Q32,352 32,345 V292', thread),
    }) +
    strap('M-54,220 C-62,62 62,62 54,220', handle, 9) +
    bothSides(
      trim('M47,212 H61 V254 L54,262 L47,254Z', handle),
      dot(54, 226, 2.8, BRASS),
      dot(54, 246, 2.8, BRASS),
    ) +
    line('M57,196 Q72,214 79,244', handle, 2) +
    placed(
      'translate(80 242) rotate(-12)',
      trim('M-5,0 H5 L11,9 V36 H-11 V9Z', lighter(color, 0.3)),
      dot(0, 6, 1.8, BRASS),
    )
  );
};

export const crossbody: Drawing = (color) => {
  const thread = lighter(color, 0.5);
  const ring = `<circle cx="102" cy="236" r="8" fill="none" stroke="${BRASS}" stroke-width="3"/>`;
  return (
    strap('M-102,230 C-112,130 -60,68 0,68 C60,68 112,130 102,230', darker(color, 0.1), 8) +
    placed('translate(97 158) rotate(74)', buckle(0, 0, 15, 13)) +
    bothSides(ring) +
    panel(
      symmetric('M0,240 L100,240 C110,270 116,300 114,330 C110,396 60,422 0,422'),
      darker(color, 0.1),
      {
        depth: 14,
        marks: bothSides(stitches('M108,310 C110,388 60,415 0,415', thread)),
      },
    ) +
    panel(
      symmetric('M0,232 L88,232 Q101,232 103,246 C108,268 110,286 108,304 C102,356 56,374 0,374'),
      color,
      {
        depth: 18,
        glow: line('M-56,280 Q-10,262 40,268', lighter(color, 0.5), 36, 0.24),
        marks: bothSides(stitches('M96,238 C102,268 104,286 102,303 C96,351 54,368 0,368', thread)),
      },
    ) +
    trim('M-11,322 H11 V390 L0,400 L-11,390Z', darker(color, 0.16)) +
    dot(0, 332, 2.8, BRASS) +
    buckle(0, 362, 28, 20)
  );
};

export const scarf: Drawing = (color) => {
  const fringe = (x: number, y: number, turn: number): Svg =>
    placed(
      `translate(${x} ${y}) rotate(${turn})`,
      repeat(17, (index) =>
        line(
          `M${index * 5},-4 q${(index % 3) - 1},14 ${((index * 7) % 5) - 2},28`,
          darker(color, index % 5 < 2 ? 0.55 : 0.08),
          2.4,
        ),
      ),
    );
  return (
    panel('M-78,110 C-70,56 70,56 78,110 L60,140 C40,100 -40,100 -60,140Z', darker(color, 0.3), {
      fabric: `<g opacity=".6">${tartan(color)}</g>`,
    }) +
    fringe(14, 384, -7) +
    panel(
      'M-8,170 L62,160 C80,230 90,300 97,374 L11,385 C8,310 2,240 -8,170Z',
      darker(color, 0.08),
      { fabric: tartan(color, -7), folds: [[30, 190, 52, 370, 3, 7]] },
    ) +
    fringe(-92, 404, 6) +
    panel('M-60,160 L12,172 C6,250 -2,330 -9,414 L-95,404 C-88,320 -78,240 -60,160Z', color, {
      fabric: tartan(color, 6),
      folds: [
        [-30, 196, -56, 396, -3, 7],
        [-10, 200, -22, 330, 0, 4],
      ],
    }) +
    panel(
      'M62,84 C96,100 100,150 74,182 C50,208 0,214 -30,200 L-20,150 C20,150 58,126 62,84Z',
      color,
      { fabric: tartan(color, -32), folds: [[80, 116, 0, 186, -26, 6]] },
    ) +
    panel(
      'M-62,84 C-96,100 -102,150 -76,184 C-52,214 10,222 48,200 C56,186 54,166 44,152 C-4,164 -56,134 -62,84Z',
      color,
      {
        fabric: tartan(color, 28),
        folds: [
          [-78, 112, 44, 176, 44, 7],
          [-84, 150, 30, 202, 28, 5],
        ],
      },
    )
  );
};

export const hat: Drawing = (color) => {
  const ribbon = '#2B2A30';
  const braid = (path: string): Svg => line(path, darker(color, 0.35), 0.8, 0.45);
  const oval = (rx: number, ry: number, y: number): string =>
    `M${-rx},${y} a${rx},${ry} 0 1 0 ${rx * 2},0 a${rx},${ry} 0 1 0 ${-rx * 2},0Z`;
  return placed(
    'rotate(-10 0 260)',
    panel(oval(162, 92, 276), color, {
      fabric:
        linen(color) +
        repeat(15, (ring) => braid(oval(158 - ring * 6, 89 - ring * 3.8, 276 - ring * 0.7))),
      glow: line('M-60,304 Q40,330 96,270', darker(color, 0.5), 22, 0.3),
    }),
    panel(
      symmetric('M0,152 C40,152 64,164 70,194 C74,220 77,246 78,272 C66,298 34,306 0,306'),
      color,
      {
        depth: 14,
        fabric:
          linen(color) +
          repeat(20, (ring) =>
            braid(`M-80,${134 + ring * 6.5} Q0,${184 + ring * 7.2} 80,${134 + ring * 6.5}`),
          ),
        glow: line('M-36,186 L-40,240', lighter(color, 0.7), 24, 0.5),
      },
    ),
    trim(symmetric('M0,279 C34,279 64,270 76,246 L79,273 C66,299 34,307 0,307'), ribbon),
    trim('M54,282 C72,310 84,346 84,388 L75,378 L63,386 C66,346 60,314 48,286Z', ribbon),
    trim('M54,280 C84,296 110,322 124,356 L112,352 L106,364 C94,330 74,304 50,288Z', ribbon),
    trim('M52,282 L22,274 Q16,290 26,306 L52,286 L84,280 Q88,264 78,252Z', lighter(ribbon, 0.08)),
    trim('M45,276 L56,272 L60,288 L49,293Z', lighter(ribbon, 0.14)),
  );
};
