import { cables, knit, ribs, stripes } from '../fabrics';
import {
  bothSides,
  button,
  darker,
  HORN,
  label,
  lining,
  mirrored,
  panel,
  PEARL,
  repeat,
  seam,
  shape,
  stitches,
  symmetric,
  trim,
  type Drawing,
  type Fold,
  type Svg,
} from '../pen';

const SLEEVE =
  'M88,116 C112,124 124,150 131,190 C141,246 152,300 152,356 Q150,368 146,372 L116,376 C106,330 98,270 84,208Z';
const SLEEVE_FOLDS: Fold[] = [
  [96, 214, 128, 250, -8, 4],
  [106, 270, 140, 284, -6, 3],
  [124, 372, 118, 310, -3, 3],
  [138, 372, 142, 316, 3, 3],
];
const CUFF = 'M118,368 L146,365 L146,398 Q134,403 122,400Z';
const BODY_FOLDS: Fold[] = [
  [86, 204, 52, 290, 10, 5],
  [-86, 204, -58, 276, -8, 5],
  [80, 330, 10, 362, 10, 4],
  [-82, 310, -34, 358, -8, 4],
];
const HEM_BAND = symmetric('M0,374 Q50,374 81,368 L79,398 Q46,405 0,405');

/** The front of a pullover, from the middle of its neckline around to its hem. */
const body = (neckline: string): string =>
  symmetric(`${neckline} L92,117 C94,150 90,180 87,205 C85,260 92,330 84,374 Q46,382 0,382`);

const CREW_NECK = 'M0,128 C20,128 33,114 36,97';

function crewCollar(color: string): Svg {
  return trim(symmetric('M0,122 C16,122 27,110 28,93 L39,98 C37,120 22,134 0,134'), color, {
    fabric: ribs(color),
  });
}

function backNeck(color: string): Svg {
  return (
    lining(symmetric('M0,98 Q18,98 30,94 L34,135 L0,140'), color) +
    trim(symmetric('M0,97 Q18,97 28,93 L29,102 Q16,106 0,106'), darker(color, 0.08), {
      fabric: ribs(color),
    }) +
    label(109)
  );
}

function ribbedSleeves(color: string, fabric: Svg): Svg {
  return bothSides(
    trim(CUFF, color, { fabric: ribs(color, -3) }),
    panel(SLEEVE, color, { fabric, folds: SLEEVE_FOLDS }),
  );
}

export const sweater: Drawing = (color) =>
  backNeck(color) +
  ribbedSleeves(color, cables(color, -11)) +
  trim(HEM_BAND, color, { fabric: ribs(color) }) +
  panel(body(CREW_NECK), color, { fabric: cables(color), depth: 12 }) +
  crewCollar(color);

export const turtleneck: Drawing = (color) =>
  ribbedSleeves(color, ribs(color, -11)) +
  trim(HEM_BAND, color, { fabric: ribs(color) }) +
  panel(body('M0,98 L34,98'), color, { fabric: ribs(color), folds: BODY_FOLDS }) +
  lining(symmetric('M0,64 Q22,64 30,70 L28,86 L0,86'), darker(color, 0.4)) +
  panel(symmetric('M0,78 Q22,78 30,70 C32,84 32,94 37,106 Q22,119 0,119'), color, {
    fabric: ribs(color),
    depth: 6,
    folds: [[-30, 92, 24, 100, 8, 3]],
  });

export const cardigan: Drawing = (color) => {
  const band = 'M27,93 L39,98 C34,140 18,186 8,218 L8,405 L-7,405 L-7,216 C6,180 22,136 27,93Z';
  const pocket =
    trim('M28,306 L70,305 L70,346 Q70,354 62,354 L36,355 Q28,355 28,347Z', color, {
      fabric: knit(color),
    }) + trim('M27,300 L71,299 L71,310 L27,311Z', color, { fabric: ribs(color) });
  return (
    panel(symmetric('M0,100 L34,98 L30,230 L0,230'), darker(color, 0.26), { fabric: knit(color) }) +
    trim(symmetric('M0,97 Q18,97 28,93 L29,103 Q16,107 0,107'), color, { fabric: ribs(color) }) +
    label(112) +
    ribbedSleeves(color, knit(color, -11)) +
    trim(HEM_BAND, color, { fabric: ribs(color) }) +
    panel(body('M0,220 C14,180 30,140 36,97'), color, {
      fabric: knit(color),
      folds: BODY_FOLDS.slice(0, 2),
    }) +
    bothSides(pocket, trim(band, color, { fabric: ribs(color, 90) })) +
    repeat(5, (index) => button(0.5, 226 + index * 40, HORN, 5))
  );
};

export const breton: Drawing = (color) => {
  const sleeve =
    'M88,116 C110,124 120,150 127,190 C136,246 146,310 150,378 Q134,385 116,384 C108,330 98,270 84,208Z';
  const thread = darker(PEARL, 0.3);
  return (
    lining(symmetric('M0,104 Q28,104 46,99 L40,130 L0,130'), PEARL) +
    label(108) +
    bothSides(panel(sleeve, PEARL, { fabric: stripes(color, -12), folds: SLEEVE_FOLDS })) +
    panel(
      symmetric(
        'M0,122 C22,122 40,114 47,99 L92,117 C94,150 90,180 87,205 C83,260 88,330 91,392 Q46,401 0,401',
      ),
      PEARL,
      {
        fabric: stripes(color) + shape('M-100,90h200v59h-200Z', PEARL),
        folds: BODY_FOLDS,
        marks: bothSides(stitches('M0,128 C24,128 45,119 53,101', thread)),
      },
    ) +
    mirrored(repeat(3, (index) => button(60 + index * 11, 112 + index * 4.4, color, 2.8)))
  );
};

export const tee: Drawing = (color) => {
  const thread = darker(color, 0.3);
  const sleeve = panel('M90,117 C116,126 138,162 158,204 Q136,222 108,228 L84,196Z', color, {
    folds: [
      [92, 196, 112, 150, -5, 4],
      [100, 206, 130, 190, 4, 3],
    ],
    marks: stitches('M155,196 Q132,214 103,220', thread),
  });
  return (
    backNeck(color) +
    bothSides(sleeve) +
    panel(
      symmetric(`${CREW_NECK} L94,118 C96,150 94,180 91,205 C88,260 92,330 95,394 Q46,403 0,403`),
      color,
      {
        folds: [...BODY_FOLDS, [-50, 398, -60, 320, 4, 4], [44, 400, 60, 350, 3, 3]],
        marks: bothSides(stitches('M0,394 Q46,394 95,385', thread)),
      },
    ) +
    trim('M30,168 L66,168 L66,202 L48,210 L30,202Z', color, { marks: seam('M30,175h36', color) }) +
    crewCollar(color)
  );
};
