import type { Recognizer } from '@/data/ports/recognizer';
import { CATEGORIES } from '@/domain/item/choices';
import type { Analysis } from '@/domain/recognition/analysis';
import { closest } from '@/domain/recognition/descriptor';
import { guess, type Guess, type Ranked } from '@/domain/recognition/guess';
import { broaderLabel, type KindLabel } from '@/domain/recognition/labels';

import type { LabelledPhoto } from './labelledPhotos';
import { crispMask, open, retake, thumbnail, type Random } from './retakes';

export interface Seen extends LabelledPhoto, Analysis {
  thumb: Uint8Array;
  guess: Guess;
}

/** One row of the table. */
export interface Measure {
  name: string;
  outcomes: boolean[];
  target?: number;
}

const GALLERY = 400;
const WARDROBE = 60;

/** The data set's name for each kind that it does not tell apart, or calls otherwise. */
const IN_DATA_SET: Partial<Record<KindLabel, string>> = {
  'tank top': 'undershirt',
  'long-sleeve top': 'longsleeve',
  jacket: 'outwear',
  coat: 'outwear',
  vest: 'outwear',
  'baby bodysuit': 'body',
};

async function analyzed(recognizer: Recognizer, thumb: Uint8Array): Promise<Analysis> {
  const analysis = await recognizer.analyze(thumb);
  if (!analysis) throw new Error('A thumbnail could not be decoded.');
  return analysis;
}

export async function seeAll(recognizer: Recognizer, photos: LabelledPhoto[]): Promise<Seen[]> {
  const seen = [];
  for (const photo of photos) {
    const thumb = await thumbnail(open(photo));
    const analysis = await analyzed(recognizer, thumb);
    seen.push({ ...photo, ...analysis, thumb, guess: guess(analysis, []) });
  }
  return seen;
}

/** How often a field's first guess is right, how often it is sure, and how often right when sure. */
function fieldMeasures<Name>(
  field: string,
  target: number,
  cases: { ranked: Ranked<Name> | undefined; isRight: boolean }[],
): Measure[] {
  const sure = cases.filter(({ ranked }) => ranked?.sure);
  return [
    { name: `${field}, first guess`, outcomes: cases.map((one) => one.isRight), target },
    { name: `${field}, marked sure`, outcomes: cases.map((one) => one.ranked?.sure === true) },
    { name: `${field}, right when sure`, outcomes: sure.map((one) => one.isRight) },
  ];
}

const isFirst = (photo: Seen) => photo.guess.category.choices[0] === photo.category;

export function categoryMeasures(all: Seen[]): Measure[] {
  const seen = all.filter((photo) => photo.category !== 'none');
  const cases = seen.map((photo) => ({ ranked: photo.guess.category, isRight: isFirst(photo) }));
  const withWardrobe = (photo: Seen) => {
    // The same photographer's floor and light would give the photo away.
    const filed = seen
      .filter((other) => other.photographer !== photo.photographer)
      .slice(0, WARDROBE)
      .flatMap(({ category, descriptor }) => (category === 'none' ? [] : { category, descriptor }));
    return guess(photo, filed).category.choices[0] === photo.category;
  };
  return [
    ...fieldMeasures('Category', 0.97, cases),
    {
      name: 'Category, in the top two',
      outcomes: seen.map((photo) =>
        photo.guess.category.choices.slice(0, 2).some((name) => name === photo.category),
      ),
    },
    { name: `Category, with ${WARDROBE} items filed`, outcomes: seen.map(withWardrobe) },
    ...CATEGORIES.map((category) => ({
      name: `Category, first guess for ${category}`,
      outcomes: seen.filter((photo) => photo.category === category).map(isFirst),
    })),
    {
      name: 'No garment, and no sure guess',
      outcomes: all
        .filter((photo) => photo.category === 'none')
        .map((photo) => !photo.guess.category.sure),
    },
  ];
}

export function kindMeasures(seen: Seen[]): Measure[] {
  const cases = seen
    .filter((photo) => photo.kind !== '')
    .map(({ kind, kinds = {}, guess: { kind: ranked } }) => {
      const isBodysuit = (kinds['baby bodysuit'] ?? 0) > (kinds.other ?? 0);
      const first = ranked?.choices[0] ?? (isBodysuit ? 'baby bodysuit' : 'other');
      const broad = broaderLabel(first) ?? first;
      return { ranked, isRight: [first, IN_DATA_SET[broad] ?? broad].includes(kind) };
    });
  return fieldMeasures('Kind', 0.92, cases);
}

export function colorAndPatternMeasures(seen: Seen[]): Measure[] {
  const cases = (acceptable: 'acceptableColors' | 'acceptablePatterns', of: 'color' | 'pattern') =>
    seen
      .filter((photo) => photo[acceptable].length > 0)
      .map((photo) => {
        const ranked: Ranked<string> | undefined = photo.guess[of];
        return { ranked, isRight: photo[acceptable].includes(ranked?.choices[0] ?? '') };
      });
  return [
    ...fieldMeasures('Color', 0.93, cases('acceptableColors', 'color')),
    ...fieldMeasures('Pattern', 0.9, cases('acceptablePatterns', 'pattern')),
  ];
}

export function cutOutMeasure(seen: Seen[]): Measure {
  const garments = seen.filter((photo) => photo.category !== 'none');
  return { name: 'Cut out', outcomes: garments.map((photo) => !!photo.outline), target: 0.92 };
}

export async function sidewaysMeasure(recognizer: Recognizer, seen: Seen[]): Promise<Measure> {
  const outcomes = [];
  for (const [index, photo] of seen.entries()) {
    const turned = await thumbnail(open(photo).rotate(index % 2 ? 90 : 270));
    outcomes.push(
      guess(await analyzed(recognizer, turned), []).category.choices[0] === photo.category,
    );
  }
  return { name: 'Category, sideways photos', outcomes };
}

export async function lookAlikeMeasures(
  recognizer: Recognizer,
  seen: Seen[],
  random: Random,
): Promise<Measure[]> {
  const gallery: (Seen & { mask: string })[] = [];
  for (const photo of seen) {
    const mask = gallery.length < GALLERY && (await crispMask(photo));
    if (mask) gallery.push({ ...photo, mask });
  }
  const places = [];
  for (const [index, photo] of gallery.entries()) {
    const elsewhere = gallery.at(index - 1) ?? photo;
    const { descriptor } = await analyzed(
      recognizer,
      await retake(photo, photo.mask, elsewhere, random),
    );
    places.push(closest(descriptor, gallery, 5).findIndex(({ id }) => id === photo.id));
  }
  const name = `Same garment among ${gallery.length}`;
  return [
    { name: `${name}, first`, outcomes: places.map((place) => place === 0) },
    { name: `${name}, in the top five`, outcomes: places.map((place) => place >= 0) },
  ];
}
