import { linen, ribs, twill } from '../fabrics';
import {
  bothSides,
  BRASS,
  buckle,
  button,
  darker,
  dot,
  HORN,
  lighter,
  line,
  lining,
  panel,
  repeat,
  seam,
  shape,
  stitches,
  symmetric,
  trim,
  type Drawing,
  type Svg,
} from '../pen';

export const DENIM_THREAD = '#E0B068';

function waistband(y: number, halfWidth: number, color: string, fabric = ''): Svg {
  const loop = (x: number, top: number): Svg => trim(`M${x},${top}h5v19h-5Z`, color);
  return (
    lining(
      symmetric(`M0,${y - 5} Q30,${y - 5} ${halfWidth},${y} L0,${y + 16}`),
      darker(color, 0.15),
    ) +
    trim(
      symmetric(
        `M0,${y + 7} Q36,${y + 7} ${halfWidth},${y} L${halfWidth + 3},${y + 15} Q36,${y + 22} 0,${y + 22}`,
      ),
      color,
      { fabric },
    ) +
    bothSides(loop(halfWidth * 0.45, y + 5), loop(halfWidth - 9, y + 1))
  );
}

export const jeans: Drawing = (color) => {
  const fabric = twill(color);
  const faded = lighter(color, 0.5);
  return (
    panel(
      symmetric(
        'M0,62 L66,60 C78,92 85,130 85,170 C86,260 84,350 84,436 L26,438 C22,350 14,250 3,184 L0,182',
      ),
      color,
      {
        fabric,
        depth: 12,
        glow: bothSides(line('M46,140 C48,200 52,270 54,340', faded, 22, 0.26)),
        folds: [
          [6, 166, 64, 142, 4, 3],
          [-6, 166, -64, 146, 4, 3],
          [8, 180, 58, 170, 3, 2.5],
          [-8, 180, -58, 174, 3, 2.5],
          [20, 300, 70, 320, 6, 3],
          [-20, 310, -76, 296, 6, 3],
          [26, 396, 82, 410, 5, 3],
          [-26, 404, -82, 388, 5, 3],
        ],
        marks:
          shape(
            'M38,74 C40,98 54,108 78,108 L70,66Z M-38,74 C-40,98 -54,108 -78,108 L-70,66Z',
            darker(color, 0.5),
            0.16,
          ) +
          bothSides(
            seam('M38,74 C40,98 54,108 78,108', color),
            stitches('M34.5,76 C37,101 52,112 79,112', DENIM_THREAD),
            stitches('M76,112 C82,150 82,260 80,436', DENIM_THREAD),
            dot(73, 110, 1.8, BRASS),
            dot(37, 80, 1.8, BRASS),
          ) +
          seam('M0,76 V182', color) +
          stitches(
            'M17,78 V138 Q17,154 1,158 M13.5,78 V137 Q13,150 1,154 M-46,86 L-68,83',
            DENIM_THREAD,
          ),
      },
    ) +
    bothSides(
      trim('M24,424 L86,422 L86,446 Q56,450 25,448Z', lighter(color, 0.5), {
        fabric: twill(darker(color, 0.5)),
        marks: seam('M24,429 L86,427', lighter(color, 0.4)),
      }),
    ) +
    waistband(
      52,
      64,
      color,
      fabric + bothSides(stitches('M0,62 Q36,62 65,55 M0,71 Q36,71 66,64', DENIM_THREAD)),
    ) +
    button(3, 66.5, BRASS, 4.4)
  );
};

export const trousers: Drawing = (color) =>
  panel(
    symmetric(
      'M0,62 L56,60 C72,92 80,130 84,170 C92,260 100,350 106,444 Q60,452 14,447 C12,350 9,260 2,190 L0,188',
    ),
    color,
    {
      glow: bothSides(line('M42,130 L52,430', lighter(color, 0.35), 14, 0.35)),
      folds: [
        [32, 76, 44, 220, 0, 5],
        [-32, 76, -44, 220, 0, 5],
        [80, 448, 70, 250, 3, 7],
        [-82, 448, -68, 270, 3, 7],
        [30, 448, 22, 280, 2, 5],
        [-30, 448, -24, 260, 2, 5],
      ],
      marks:
        bothSides(
          seam('M32,74 L58,448', color),
          seam('M45,72 L51,118', color),
          seam('M54,70 L77,128', color),
        ) + seam('M0,76 V188 M14,78 V138 Q14,152 0,156', color),
    },
  ) +
  waistband(52, 54, color) +
  trim(symmetric('M0,62 Q36,62 55,55 L57,64 Q36,71 0,71'), '#8A5733') +
  buckle(0, 66.5, 15, 12);

export const skirt: Drawing = (color) => {
  const PLEATS = 22;
  const edge = (step: number): { waist: string; hem: string; hip: string } => {
    const across = (step / PLEATS) * 2 - 1;
    return {
      waist: `${across * 54},108`,
      hip: `${across * 92},190`,
      hem: `${across * 146},${418 - across * across * 26 + (step % 1 === 0 ? 0 : 4)}`,
    };
  };
  const facet = (from: number, to: number, fill: string): Svg => {
    const [left, right] = [edge(from), edge(to)];
    return shape(
      `M${left.waist} Q${left.hip} ${left.hem} L${right.hem} Q${right.hip} ${right.waist}Z`,
      fill,
    );
  };
  const hem = repeat(PLEATS * 2, (step) => ` L${edge(step / 2 + 0.5).hem}`);
  const [left, right] = [edge(0), edge(PLEATS)];
  return (
    panel(`M${left.waist} Q${left.hip} ${left.hem}${hem} Q${right.hip} ${right.waist}Z`, color, {
      fabric: repeat(
        PLEATS,
        (pleat) =>
          facet(pleat, pleat + 0.5, lighter(color, 0.1)) +
          facet(pleat + 0.74, pleat + 1, darker(color, 0.3)),
      ),
      glow: line('M-70,230 Q0,256 70,230', lighter(color, 0.6), 40, 0.2),
      depth: 16,
    }) +
    lining(symmetric('M0,86 Q30,86 53,91 L0,106'), color) +
    trim(symmetric('M0,97 Q32,97 53,91 L55,110 Q32,117 0,117'), darker(color, 0.08), {
      fabric: ribs(color),
    })
  );
};

export const shorts: Drawing = (color) => {
  const fabric = linen(color);
  return (
    panel(
      symmetric('M0,150 L80,146 C104,190 122,270 134,346 L16,366 C12,330 8,304 2,286 L0,284'),
      color,
      {
        fabric,
        folds: [
          [44, 166, 66, 310, 0, 6],
          [-44, 166, -66, 310, 0, 6],
          [4, 280, 56, 256, 5, 4],
          [-4, 280, -50, 262, 5, 4],
          [104, 350, 92, 250, 3, 5],
          [-104, 350, -92, 250, 3, 5],
        ],
        marks:
          bothSides(seam('M44,162 L54,226 M60,160 L70,204 M74,160 L108,226', color)) +
          seam('M0,166 V284 M17,168 V232 Q17,250 0,254', color),
      },
    ) +
    bothSides(trim('M13,348 L133,327 L138,350 Q80,366 16,372Z', color, { fabric })) +
    waistband(138, 78, color, fabric) +
    button(0, 153, HORN, 4.6)
  );
};
