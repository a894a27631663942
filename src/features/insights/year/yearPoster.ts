import type { Day } from '@/domain/day';
import type { Format } from '@/domain/format';
import { layOutCover } from '@/domain/insights/cover';
import { swatchOf } from '@/domain/insights/shares';
import { monthsLogged, type YearReview } from '@/domain/insights/year';
import { isCutOut } from '@/domain/item/item';
import type { Poster, PosterBand, PosterPhoto, PosterText } from '@/domain/photo/poster';
import { COVER } from '@/ui/coverColors';

import {
  colorOfTheYear,
  coverFigures,
  coverLine,
  moneyFigures,
  monthTick,
  type Figure,
} from './yearText';

const WIDTH = 1080;
const MARGIN = 110;
const INNER = WIDTH - 2 * MARGIN;

type Layer = PosterBand | PosterPhoto | PosterText;

/** A part of the picture, drawn from a top edge of 0. */
interface Block {
  height: number;
  layers: Layer[];
}

function line(text: string, y: number, size: number, rest?: Partial<PosterText>): PosterText {
  return {
    type: 'text',
    text,
    x: MARGIN,
    y,
    width: INNER,
    size,
    color: COVER.ink,
    font: 'serif',
    align: 'center',
    ...rest,
  };
}

const CAPTION = { color: COVER.muted, font: 'plain' } as const;

function heading(year: string, today: Day): Block {
  return {
    height: 430,
    layers: [line(year, 50, 220), line(coverLine(year, today), 310, 56, { color: COVER.gold })],
  };
}

function arch(outset: number, color: string): Layer[] {
  const [x, y, width] = [MARGIN - outset, -outset, INNER + 2 * outset];
  return [
    { type: 'band', x, y, width, height: width, radius: width / 2, color },
    { type: 'band', x, y: y + width / 2, width, height: width / 2, color },
  ];
}

function flatLay({ pieces }: YearReview): Block {
  const unit = INNER / 100;
  const photos = layOutCover(pieces).map(({ item, x, y, width, height, turn }): Layer => ({
    type: 'photo',
    photoId: item.photoId,
    x: MARGIN + x * unit,
    y: y * unit,
    width: width * unit,
    height: height * unit,
    turn,
    ...(isCutOut(item) ? { fit: 'contain' } : { fit: 'cover', radius: 32 }),
  }));
  return {
    height: INNER + 50,
    layers: [
      ...arch(16, COVER.gold),
      ...arch(13, COVER.ground),
      ...arch(0, COVER.niche),
      ...photos,
    ],
  };
}

function figureRow(figures: readonly Figure[]): Block {
  const width = INNER / figures.length;
  return {
    height: 180,
    layers: figures.flatMap(({ label, value }, index) => {
      const column = { x: MARGIN + index * width + 10, width: width - 20 };
      return [line(value, 0, 84, column), line(label, 102, 32, { ...column, ...CAPTION })];
    }),
  };
}

/** A swatch for each month, striped by what was worn in it. */
function swatches(review: YearReview, format: Format): Block {
  const months = monthsLogged(review);
  const [pitch, gap, tall] = [(INNER + 8) / months.length, 8, 170];
  const layers = months.flatMap(({ month, wears }, index) => {
    const column = { x: MARGIN + index * pitch, width: pitch - gap };
    const all = Object.values(wears).reduce((sum, count) => sum + count, 0);
    // Each stripe runs from the top and is partly covered by the next, which leaves no seams.
    let left = all;
    const stripes = review.colors.flatMap(({ key }): Layer[] => {
      const height = (tall * left) / all;
      left -= wears[key] ?? 0;
      return wears[key] ? [{ type: 'band', ...column, y: 0, height, color: swatchOf(key) }] : [];
    });
    return [
      ...stripes,
      line(monthTick(month, months.length, format), tall + 10, 26, { ...column, ...CAPTION }),
    ];
  });
  const finding = colorOfTheYear(review);
  if (finding === null) return { height: tall + 80, layers };
  return {
    height: tall + 170,
    layers: [...layers, line(finding, tall + 70, 46, { color: COVER.gold })],
  };
}

/** The cover as a tall picture. Money makes it taller. */
export function yearPoster(
  review: YearReview,
  today: Day,
  format: Format,
  withMoney: boolean,
): Poster {
  const blocks = [
    heading(review.year, today),
    ...(review.pieces.length > 0 ? [flatLay(review)] : []),
    figureRow(coverFigures(review, format)),
    ...(review.colors.some(({ key }) => key !== 'none') ? [swatches(review, format)] : []),
    ...(withMoney ? review.ledgers.map((ledger) => figureRow(moneyFigures(ledger, format))) : []),
  ];
  let top = 0;
  const layers = blocks.flatMap((block) => {
    const placed = block.layers.map((layer) => ({ ...layer, y: layer.y + top }));
    top += block.height;
    return placed;
  });
  return { width: WIDTH, height: top + 60, background: COVER.ground, layers };
}
