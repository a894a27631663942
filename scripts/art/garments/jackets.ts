import { ribs, twill } from '../fabrics';
import {
  bothSides,
  BRASS,
  button,
  darker,
  label,
  lighter,
  line,
  lining,
  panel,
  placed,
  repeat,
  seam,
  shape,
  stitches,
  symmetric,
  trim,
  type Drawing,
  type Svg,
} from '../pen';
import { DENIM_THREAD } from './bottoms';

export const denimJacket: Drawing = (color) => {
  const fabric = twill(color);
  const topstitched = (path: string): Svg =>
    seam(path, color) + placed('translate(2.2 2.2)', stitches(path, DENIM_THREAD));
  const sleeve =
    panel(
      'M90,126 C114,134 126,160 134,200 C144,254 154,304 152,366 L118,371 C108,326 100,276 86,216Z',
      color,
      {
        fabric,
        glow: line('M114,160 L134,320', lighter(color, 0.5), 12, 0.4),
        folds: [
          [98, 226, 134, 252, -8, 4],
          [106, 272, 146, 282, -6, 4],
          [110, 300, 148, 316, 5, 3],
          [130, 370, 124, 324, 0, 3],
        ],
      },
    ) +
    trim('M117,366 L152,361 L154,383 L120,388Z', color, {
      fabric,
      marks: stitches('M118,370 L152,365 M120,384 L154,379', DENIM_THREAD),
    }) +
    button(144, 373, BRASS, 3);
  const pocket =
    topstitched('M28,192 L30,226 L48,236 L66,226 L68,192') +
    trim('M25,178 L71,178 L71,195 L48,205 L25,195Z', color, {
      fabric,
      marks: stitches('M28,181 H68 V193 L48,202 L28,193Z', DENIM_THREAD),
    }) +
    button(48, 194, BRASS, 3.4);
  return (
    bothSides(sleeve) +
    panel(
      symmetric('M0,108 L36,106 L94,127 C96,160 93,190 90,214 C88,260 86,310 83,352 L0,356'),
      color,
      {
        fabric,
        glow: bothSides(line('M48,150 L46,320', lighter(color, 0.5), 26, 0.3)),
        folds: [
          [88, 220, 66, 300, 6, 4],
          [-88, 220, -66, 300, -6, 4],
        ],
        marks: bothSides(
          topstitched('M10,174 H94'),
          topstitched('M38,232 L42,352'),
          topstitched('M58,232 L52,352'),
          topstitched('M40,120 L94,138'),
          line('M74,276 L68,322', darker(color, 0.4), 3),
        ),
      },
    ) +
    bothSides(pocket) +
    trim(symmetric('M0,350 L84,347 L84,369 L0,373'), color, {
      fabric,
      marks: bothSides(stitches('M0,354 L84,351 M0,369 L84,365', DENIM_THREAD)),
    }) +
    trim('M-9,136h18v237h-18Z', color, {
      fabric,
      marks: bothSides(stitches('M6,136V373', DENIM_THREAD)),
    }) +
    lining(symmetric('M0,92 L29,92 L26,118 L0,142'), color) +
    trim(symmetric('M0,88 Q18,88 29,91 L27,104 Q14,101 0,101'), color) +
    label(108) +
    bothSides(
      trim(
        'M29,91 L43,106 C50,124 51,144 47,162 Q22,152 1,138 C16,126 26,110 29,91Z',
        lighter(color, 0.08),
        { fabric, marks: stitches('M40,107 C47,124 47,142 44,157 Q24,149 6,138', DENIM_THREAD) },
      ),
    ) +
    repeat(6, (index) => button(0, 156 + index * 41, BRASS, 4))
  );
};

export const puffer: Drawing = (color) => {
  const gloss = lighter(color, 0.55);
  const baffle = (path: string, shine: string): Svg =>
    panel(path, color, { depth: 10, glow: line(shine, gloss, 10, 0.55) });
  const sleeveRow = (row: number): Svg =>
    placed(
      `translate(${134 - row * 4 - row * row * 0.6} ${346 - row * 46}) rotate(${-4 - row * 3}) scale(${0.86 + row * 0.05} 1)`,
      baffle('M-24,-26 Q0,-30 24,-26 Q33,0 24,24 Q0,31 -24,24 Q-31,0 -24,-26Z', 'M-8,-4H12'),
    );
  const bodyRow = (row: number): Svg => {
    const y = 334 - row * 46;
    return baffle(
      `M0,${y} L88,${y - 3} Q100,${y + 22} 89,${y + 46} Q46,${y + 55} 0,${y + 51}Z`,
      `M22,${y + 22} L70,${y + 20}`,
    );
  };
  return (
    bothSides(
      trim('M119,364 L151,361 L150,388 L123,390Z', darker(color, 0.3), { fabric: ribs(color) }),
      repeat(4, sleeveRow),
      baffle('M84,122 C114,126 132,152 138,184 Q112,198 86,198Z', 'M104,148 L120,170'),
      repeat(4, bodyRow),
      baffle('M0,146 L92,146 Q99,172 89,197 Q46,205 0,201Z', 'M22,176 L70,174'),
      baffle(
        'M0,104 L40,102 C62,108 80,114 90,124 Q96,138 92,151 Q46,160 0,156Z',
        'M40,130 L72,134',
      ),
      line('M66,294 L60,328', darker(color, 0.55), 3),
    ) +
    lining(symmetric('M0,70 Q26,70 41,78 L30,104 L0,106'), darker(color, 0.3)) +
    bothSides(baffle('M0,94 Q26,92 41,78 Q50,94 45,112 Q26,130 0,130Z', 'M14,110 L34,102')) +
    shape('M-3.5,94h7v291h-7Z', darker(color, 0.5)) +
    `<g stroke-dasharray="1 1.4"><path d="M0,95V385" stroke="${BRASS}" stroke-width="3"/></g>` +
    trim('M-3,104h6l1,18h-8Z', BRASS)
  );
};
