import { pinstripes } from '../fabrics';
import {
  bothSides,
  button,
  darker,
  label,
  lighter,
  line,
  lining,
  mirrored,
  panel,
  PEARL,
  repeat,
  seam,
  stitches,
  symmetric,
  trim,
  type Drawing,
} from '../pen';

export const oxford: Drawing = (color) => {
  const fabric = pinstripes(color);
  const thread = darker(color, 0.3);
  const sleeve =
    panel(
      'M86,110 C108,118 120,146 128,188 C138,244 152,300 150,362 L116,368 C106,324 98,270 82,204Z',
      color,
      {
        fabric: pinstripes(color, -11),
        folds: [
          [94, 210, 128, 246, -8, 4],
          [104, 266, 142, 282, -6, 3],
          [126, 368, 118, 304, -3, 3],
          [139, 366, 142, 306, 3, 3],
        ],
      },
    ) +
    trim('M116,362 L149,357 L152,386 L120,392Z', color, { fabric: pinstripes(color, 82) }) +
    button(142, 374, PEARL, 2.6);
  const collar =
    trim(
      'M27,76 L38,92 C42,110 40,128 33,144 Q14,132 1,116 C14,106 24,94 27,76Z',
      lighter(color, 0.1),
      {
        fabric: pinstripes(color, 50),
        marks: stitches('M35,92 C39,110 37,126 31,139 Q16,129 5,116', thread),
      },
    ) + button(30, 132, PEARL, 1.8);
  return (
    bothSides(sleeve) +
    panel(
      symmetric(
        'M0,92 L34,91 L90,111 C92,146 89,178 86,202 C80,260 86,330 89,380 C70,386 60,418 0,420',
      ),
      color,
      {
        fabric,
        folds: [
          [86, 204, 50, 296, 10, 5],
          [-86, 204, -56, 284, -8, 5],
          [82, 326, 24, 384, 8, 4],
          [-82, 310, -36, 396, -8, 4],
        ],
        marks: bothSides(
          seam('M38,106 L91,124', color),
          stitches('M89,376 C68,382 58,414 0,416', thread),
        ),
      },
    ) +
    trim('M-8,114h16v306h-16Z', color, { fabric }) +
    trim('M30,176 L68,176 L68,214 Q68,220 60,222 L38,222 Q30,220 30,214Z', color, {
      fabric,
      marks: seam('M30,184h38', color),
    }) +
    lining(symmetric('M0,76 Q16,76 27,76 L24,100 L0,118'), color) +
    trim(symmetric('M0,74 Q18,74 27,76 L25,89 Q14,86 0,86'), color) +
    label(92) +
    bothSides(collar) +
    repeat(7, (index) => button(0, 130 + index * 43, PEARL, 3))
  );
};

export const blouse: Drawing = (color) => {
  const sheen = lighter(color, 0.7);
  const sleeve =
    trim('M120,364 L144,362 L145,394 L122,396Z', color) +
    button(138, 373, PEARL, 2.2) +
    button(138.5, 385, PEARL, 2.2) +
    panel(
      'M76,112 C104,108 116,140 124,184 C136,240 168,310 160,350 Q156,366 144,370 L120,371 C100,356 98,280 76,204Z',
      color,
      {
        glow: line('M102,130 C116,200 136,270 142,336', sheen, 12, 0.55),
        folds: [
          [124, 370, 104, 240, -8, 5],
          [132, 370, 124, 262, 0, 4],
          [141, 370, 146, 280, 10, 4],
          [84, 114, 102, 180, 6, 3],
          [92, 114, 114, 164, 6, 2],
        ],
      },
    );
  const loop = trim('M2,116 C18,102 50,102 54,124 C56,148 22,142 2,122Z', color, {
    folds: [[4, 119, 42, 124, 0, 4]],
    glow: line('M20,112 L44,112', sheen, 6, 0.7),
  });
  const tail = (path: string): string =>
    trim(path, lighter(color, 0.1), { folds: [[3, 124, 22, 220, 0, 3]] });
  return (
    bothSides(sleeve) +
    panel(
      symmetric(
        'M0,98 L28,96 L80,113 C84,146 84,178 81,202 C78,260 88,330 96,388 C70,402 40,408 0,408',
      ),
      color,
      {
        glow: bothSides(line('M48,160 C42,240 50,310 56,380', sheen, 16, 0.5)),
        folds: [
          [80, 204, 62, 390, -10, 5],
          [-80, 204, -66, 380, 10, 5],
          [30, 408, 26, 250, 3, 5],
          [-34, 408, -26, 230, -3, 5],
          [52, 122, 50, 200, 2, 3],
          [-52, 122, -50, 200, 2, 3],
          [66, 126, 64, 180, 2, 2],
          [-66, 126, -64, 180, 2, 2],
        ],
        marks: seam('M5,120 V408', color) + bothSides(seam('M26,110 L82,126', color)),
      },
    ) +
    repeat(5, (index) => button(0, 200 + index * 42, PEARL, 2.8)) +
    lining(symmetric('M0,82 Q16,82 26,85 L22,108 L0,110'), color) +
    trim(symmetric('M0,102 Q20,100 26,85 L30,100 Q22,118 0,119'), color) +
    tail('M0,120 C18,140 34,190 40,232 L16,250 C14,200 6,160 -2,124Z') +
    mirrored(tail('M0,120 C16,140 28,176 36,208 L12,226 C10,186 6,156 -2,124Z')) +
    bothSides(loop) +
    trim('M-7,111 Q0,108 7,111 Q10,120 7,129 Q0,132 -7,129 Q-10,120 -7,111Z', color)
  );
};
