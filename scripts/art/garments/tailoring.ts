import { glenCheck, twill } from '../fabrics';
import {
  bothSides,
  buckle,
  button,
  darker,
  HORN,
  label,
  lighter,
  lining,
  mirrored,
  panel,
  repeat,
  seam,
  stitches,
  symmetric,
  trim,
  type Drawing,
} from '../pen';

export const trench: Drawing = (color) => {
  const thread = darker(color, 0.35);
  const sleeve =
    panel(
      'M72,76 C94,82 102,110 108,150 C116,200 126,256 128,318 Q112,325 94,323 C88,270 80,216 66,160Z',
      color,
      {
        folds: [
          [78, 176, 108, 206, -8, 4],
          [86, 226, 118, 236, -5, 3],
          [104, 294, 100, 250, 0, 3],
        ],
      },
    ) +
    trim('M90,295 L127,290 L128,300 L91,305Z', color) +
    buckle(114, 297, 7, 11, HORN);
  const collar = trim(
    'M26,92 L60,104 C46,134 20,158 -12,176 L-14,160 C2,138 18,114 26,92Z',
    lighter(color, 0.08),
    { marks: stitches('M54,106 C42,132 18,154 -10,171', thread) },
  );
  return (
    bothSides(sleeve) +
    panel(
      symmetric(
        'M0,60 L28,60 L75,77 C77,110 74,140 70,164 C67,186 60,204 60,222 C76,290 92,370 102,444 Q50,456 0,455',
      ),
      color,
      {
        fabric: twill(color),
        folds: [
          [70, 452, 40, 232, 6, 7],
          [-72, 452, -40, 232, -6, 7],
          [-34, 454, -22, 240, 0, 5],
          [44, 212, 54, 156, 0, 3],
          [-44, 212, -54, 156, 0, 3],
          [6, 454, 4, 290, 0, 4],
        ],
        marks:
          seam('M30,150 L32,222 L40,456', color) +
          stitches('M27,226 L36,456 M-102,436 Q0,457 102,436', thread),
      },
    ) +
    mirrored(trim('M34,76 L74,84 L71,142 Q52,148 28,138Z', color), button(62, 134, HORN, 2.8)) +
    bothSides(
      trim('M36,60 L72,72 L70,80 L34,68Z', color),
      button(43, 66.5, HORN, 2.2),
      trim('M48,262 L56,259 L70,306 L62,309Z', color),
    ) +
    lining(symmetric('M0,48 L24,48 L26,96 L0,142'), darker(color, 0.15)) +
    label(68) +
    mirrored(collar) +
    collar +
    trim(symmetric('M0,44 Q16,44 25,46 L24,61 Q12,58 0,58'), color) +
    bothSides(
      trim('M24,46 C34,54 46,72 54,92 L36,92 L22,100 C26,80 26,62 24,46Z', lighter(color, 0.08)),
    ) +
    bothSides(...[176, 202, 252, 288].map((y) => button(20, y, HORN))) +
    trim(symmetric('M0,216 Q34,216 61,212 L62,227 Q34,232 0,232'), darker(color, 0.06)) +
    trim(
      'M-8,220 C-22,236 -36,270 -38,316 L-31,324 L-24,316 C-22,274 -12,246 0,228Z',
      darker(color, 0.04),
    ) +
    buckle(2, 224, 17, 19, HORN)
  );
};

export const blazer: Drawing = (color) => {
  const fabric = glenCheck(color);
  const sleeve =
    panel(
      'M88,100 C108,102 116,130 122,176 C130,240 140,310 138,384 Q120,391 102,388 C98,326 92,262 80,196Z',
      color,
      {
        fabric: glenCheck(color, -7),
        folds: [
          [90, 212, 122, 244, -8, 4],
          [98, 268, 132, 278, -5, 3],
        ],
      },
    ) + repeat(3, (index) => button(131, 354 + index * 9, HORN, 2.4));
  const front =
    panel(
      'M30,82 L92,101 C94,136 90,170 85,198 C80,226 74,248 75,270 C78,316 88,360 91,402 Q56,414 28,412 C6,408 -6,350 -7,310 L-7,262 C8,210 24,140 30,82Z',
      color,
      {
        fabric,
        folds: [
          [76, 250, 16, 276, 4, 3],
          [82, 206, 62, 262, 4, 4],
        ],
        marks: seam('M48,214 L47,322', color),
      },
    ) +
    trim('M32,322 L80,319 L82,337 Q58,342 33,340Z', color, { fabric }) +
    trim(
      'M26,124 L46,132 L64,134 C54,180 24,230 -7,264 C6,220 20,170 26,124Z',
      lighter(color, 0.08),
      { fabric: glenCheck(color, 20) },
    ) +
    trim('M26,70 C38,80 50,100 57,120 L44,133 L25,125 C28,104 28,86 26,70Z', lighter(color, 0.08), {
      fabric: glenCheck(color, -25),
    });
  return (
    bothSides(sleeve) +
    panel(symmetric('M0,74 L30,74 L50,398 L0,400'), '#5E2F35', {
      marks: seam('M0,86V400', '#5E2F35'),
    }) +
    trim(symmetric('M0,68 Q16,68 27,70 L27,86 Q14,83 0,83'), color, { fabric }) +
    label(96) +
    mirrored(front) +
    front +
    trim('M52,186 L80,182 L80,190 L52,194Z', color) +
    button(1, 272, HORN, 4.6) +
    button(1, 310, HORN, 4.6)
  );
};
