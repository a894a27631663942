import { floral } from '../fabrics';
import {
  bothSides,
  BRASS,
  darker,
  dot,
  label,
  lighter,
  line,
  lining,
  mirrored,
  panel,
  seam,
  symmetric,
  trim,
  type Drawing,
} from '../pen';

export const wrapDress: Drawing = (color) => {
  const fabric = floral(color);
  const sleeve = panel(
    'M58,62 C84,64 102,98 116,134 Q106,146 96,143 Q86,154 72,150 L56,118Z',
    color,
    {
      fabric: floral(color, 30),
      folds: [
        [96, 144, 72, 80, 3, 4],
        [78, 150, 66, 100, 0, 3],
      ],
    },
  );
  const bodice =
    'M26,52 L62,63 C64,90 62,108 60,124 C56,150 48,172 45,194 L-42,196 C-10,160 18,110 26,52Z';
  const front = panel(bodice, color, {
    fabric,
    folds: [
      [40, 192, 44, 130, -4, 3],
      [-20, 190, 34, 120, 6, 4],
    ],
    marks: line('M26,52 C18,110 -10,160 -42,196', darker(color, 0.15), 7),
  });
  const sash = darker(color, 0.12);
  return (
    lining(symmetric('M0,58 Q16,58 27,52 L30,150 L0,150'), color) +
    label(64) +
    bothSides(sleeve) +
    panel(
      'M-44,190 L44,190 C76,250 104,350 126,432 Q104,448 82,442 Q56,456 28,448 Q0,456 -30,448 L-110,420Z',
      darker(color, 0.08),
      {
        fabric,
        folds: [
          [84, 446, 36, 210, 8, 8],
          [110, 440, 50, 230, 8, 4],
        ],
      },
    ) +
    panel(
      'M-44,190 L40,190 C52,270 60,350 38,408 C24,446 -6,456 -30,450 Q-58,456 -82,443 Q-106,448 -126,432 C-104,350 -76,250 -44,190Z',
      color,
      {
        fabric: floral(color, 40),
        folds: [
          [-82, 448, -30, 204, -8, 9],
          [-30, 454, -10, 214, -2, 9],
          [18, 430, 14, 204, 4, 6],
          [-110, 440, -50, 230, -8, 4],
        ],
      },
    ) +
    mirrored(front) +
    front +
    trim(symmetric('M0,188 Q26,188 46,184 L48,198 Q26,203 0,203'), sash) +
    trim('M-36,194 C-50,220 -62,260 -66,296 L-52,290 C-50,254 -42,220 -32,196Z', sash) +
    trim('M-36,194 C-36,226 -32,254 -26,278 L-14,268 C-22,246 -28,220 -31,194Z', sash) +
    trim(
      'M-35,193 C-50,172 -76,178 -72,196 C-68,210 -48,202 -35,195 C-20,174 0,178 -3,192 C-6,206 -24,202 -35,193Z',
      sash,
      {
        folds: [
          [-36, 194, -64, 193, 0, 3],
          [-34, 194, -10, 190, 0, 3],
        ],
      },
    ) +
    trim('M-41,187 Q-35,184 -29,187 L-29,201 Q-35,204 -41,201Z', sash)
  );
};

export const slipDress: Drawing = (color) => {
  const sheen = lighter(color, 0.62);
  return (
    bothSides(
      line('M36,48 L26,124', darker(color, 0.35), 2),
      line('M36,48 L41,108', color, 2.6),
      dot(39.5, 88, 2, BRASS),
    ) +
    lining(symmetric('M0,122 Q30,122 48,114 L40,150 L0,150'), color) +
    panel(
      symmetric(
        'M0,134 C18,132 34,120 41,102 C48,116 56,128 58,142 C56,170 46,192 47,214 C50,244 64,268 66,304 C68,350 80,400 94,442 Q74,454 52,448 Q28,458 0,453',
      ),
      color,
      {
        depth: 10,
        glow:
          line('M-30,160 C-18,210 -40,260 -36,310 C-36,360 -48,400 -58,440', sheen, 13, 0.7) +
          line('M32,160 L26,200 M30,260 C36,320 22,380 24,446', sheen, 9, 0.5) +
          line('M-6,280 C4,340 -14,400 -12,450 M50,300 L62,440', darker(color, 0.6), 12, 0.4),
        folds: [
          [-44, 120, 44, 124, 56, 5],
          [-50, 134, 50, 138, 72, 5],
          [46, 206, -46, 256, -8, 4],
          [48, 226, -30, 290, -8, 3],
          [52, 450, 40, 300, 0, 7],
          [-32, 454, -22, 320, 0, 6],
          [-74, 448, -56, 330, -3, 5],
        ],
        marks: seam('M58,350 L70,450', color),
      },
    )
  );
};
