import type { Recognizer } from '@/data/ports/recognizer';
import { CATEGORIES } from '@/domain/item/choices';
import type { Analysis } from '@/domain/recognition/analysis';
import { closest } from '@/domain/recognition/descriptor';
import { guess, type Example } from '@/domain/recognition/guess';

import type { LabelledPhoto } from './labelledPhotos';
import { crispMask, open, retake, thumbnail, type Random } from './retakes';

export interface Seen extends LabelledPhoto, Analysis {
  thumb: Uint8Array;
}

/** One row of the table. */
export interface Measure {
  name: string;
  outcomes: boolean[];
  target?: number;
}

const GALLERY = 400;
const FILED_OTHERS = 40;
const WARDROBES = 30;

async function analyzed(recognizer: Recognizer, thumb: Uint8Array): Promise<Analysis> {
  const analysis = await recognizer.analyze(thumb);
  if (!analysis) throw new Error('A thumbnail could not be decoded.');
  return analysis;
}

export async function seeAll(recognizer: Recognizer, photos: LabelledPhoto[]): Promise<Seen[]> {
  const seen = [];
  for (const photo of photos) {
    const thumb = await thumbnail(open(photo));
    seen.push({ ...photo, ...(await analyzed(recognizer, thumb)), thumb });
  }
  return seen;
}

export function categoryMeasures(seen: Seen[]): Measure[] {
  const guesses = seen.map((photo) => {
    const { choices, sure } = guess(photo, []).category;
    return {
      sure,
      first: choices[0] === photo.category,
      topTwo: choices.slice(0, 2).includes(photo.category),
    };
  });
  return [
    { name: 'Category, first guess', outcomes: guesses.map((one) => one.first), target: 0.95 },
    { name: 'Category, in the top two', outcomes: guesses.map((one) => one.topTwo), target: 0.98 },
    { name: 'Category, marked unsure', outcomes: guesses.map((one) => !one.sure) },
    {
      name: 'Category, first guess when sure',
      outcomes: guesses.filter((one) => one.sure).map((one) => one.first),
    },
    ...CATEGORIES.map((category) => ({
      name: `Category, first guess for ${category}`,
      outcomes: guesses
        .filter((_, index) => seen[index]?.category === category)
        .map((one) => one.first),
    })),
  ];
}

export async function sidewaysMeasure(recognizer: Recognizer, seen: Seen[]): Promise<Measure> {
  const outcomes = [];
  for (const [index, photo] of seen.entries()) {
    const turned = await thumbnail(open(photo).rotate(index % 2 ? 90 : 270));
    outcomes.push(
      guess(await analyzed(recognizer, turned), []).category.choices[0] === photo.category,
    );
  }
  return { name: 'Category, sideways photos', outcomes, target: 0.85 };
}

export function colorMeasures(seen: Seen[]): Measure[] {
  const guesses = seen
    .filter((photo) => photo.acceptableColors.length > 0)
    .map((photo) => {
      const { choices, sure } = guess(photo, []).color;
      const acceptable = choices.map((color) => photo.acceptableColors.includes(color));
      return { sure, first: acceptable[0] === true, topThree: acceptable.includes(true) };
    });
  return [
    { name: 'Color, acceptable', outcomes: guesses.map((one) => one.first), target: 0.87 },
    { name: 'Color, in the top three', outcomes: guesses.map((one) => one.topThree), target: 0.98 },
    { name: 'Color, marked unsure', outcomes: guesses.map((one) => !one.sure) },
    {
      name: 'Color, acceptable when sure',
      outcomes: guesses.filter((one) => one.sure).map((one) => one.first),
    },
  ];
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
    { name: `${name}, first`, outcomes: places.map((place) => place === 0), target: 0.9 },
    { name: `${name}, in the top five`, outcomes: places.map((place) => place >= 0), target: 0.97 },
  ];
}

export async function cutOutMeasure(recognizer: Recognizer, seen: Seen[]): Promise<Measure> {
  const outcomes = [];
  for (const photo of seen) outcomes.push(await recognizer.canCutOut(photo.thumb));
  return { name: 'Clean background offered', outcomes, target: 0.7 };
}

/**
 * Files a few photos of one kind as bags, in random wardrobes, and guesses the rest. No photo is
 * guessed from its own photographer's, whose floor and light would give it away.
 */
export function newKindMeasures(seen: Seen[], kind: string, random: Random): Measure[] {
  const pick = (photos: Seen[], count: number) =>
    photos
      .map((photo) => ({ photo, order: random() }))
      .sort((a, b) => a.order - b.order)
      .slice(0, count)
      .map(({ photo }) => photo);
  const ofKind = seen.filter((photo) => photo.kind === kind);
  const others = seen.filter((photo) => photo.kind !== kind);
  return [1, 3, 5].flatMap((count) => {
    const found: Measure = { name: `New kind (${kind}) suggested, ${count} filed`, outcomes: [] };
    const offered: Measure = { name: `New kind among the 3 choices, ${count} filed`, outcomes: [] };
    const kept: Measure = { name: `Other kinds still right, ${count} filed`, outcomes: [] };
    for (let round = 0; round < WARDROBES; round++) {
      const filed: (Seen & Example)[] = [
        ...pick(ofKind, count).map((photo) => ({ ...photo, category: 'bag' as const })),
        ...pick(others, FILED_OTHERS),
      ];
      const isStranger = (photo: Seen) =>
        filed.every((one) => one.photographer !== photo.photographer);
      const choices = (photo: Seen) => guess(photo, filed).category.choices;
      for (const names of ofKind.filter(isStranger).map(choices)) {
        found.outcomes.push(names[0] === 'bag');
        offered.outcomes.push(names.includes('bag'));
      }
      kept.outcomes.push(
        ...others.filter(isStranger).map((photo) => choices(photo)[0] === photo.category),
      );
    }
    return [found, offered, kept];
  });
}
