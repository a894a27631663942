import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { CATEGORIES, type Category } from '@/domain/item/choices';

export const SPLITS = ['test', 'tune', 'train', 'all'] as const;
export type Split = (typeof SPLITS)[number];

export interface LabelledPhoto {
  id: string;
  photographer: string;
  /** The data set's own kind or, for shoes, their type. Empty if it has none. */
  kind: string;
  /** "none" marks a photo of nothing to wear. */
  category: Category | 'none';
  /** The acceptable names, best first. Empty if the photo has no color label. */
  acceptableColors: string[];
  acceptablePatterns: string[];
  file: string;
  maskFile: string | null;
}

type Row = Partial<Record<string, string>>;

const LABELS = path.join(__dirname, '../../training/labels');

function readRows(file: string): Row[] {
  return Papa.parse<Row>(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

/** The rule of `split_of` in training/photos.py. */
function splitOf(photographer: string, photoCount: number): Split {
  if (photoCount > 50) return 'train';
  const bucket = createHash('sha256').update(photographer).digest().readUint8();
  return bucket < 54 ? 'test' : bucket < 90 ? 'tune' : 'train';
}

export function readLabelledPhotos(folder: string): LabelledPhoto[] {
  const labels = path.join(folder, 'labels.csv');
  if (!existsSync(labels)) throw new Error(`${folder} has no labels.csv.`);
  const column = (file: string, name: string) =>
    new Map(readRows(path.join(LABELS, file)).map((row) => [row.id, row[name]]));
  const moreColors = column('colors.csv', 'colors');
  const patterns = column('test-patterns.csv', 'patterns');
  const names = (list = '') => list.split('|').filter(Boolean);
  return readRows(labels).map(({ id = '', photographer = '', kind = '', ...row }, index) => {
    const category = [...CATEGORIES, 'none' as const].find((name) => name === row.category);
    const file = path.join(folder, 'photos', `${id}.jpg`);
    const maskFile = path.join(folder, 'masks', `${id}.png`);
    const where = `Row ${index + 2} of labels.csv`;
    if (!category) throw new Error(`${where} has the unknown category "${row.category ?? ''}".`);
    if (!existsSync(file)) throw new Error(`${where} names a photo that is missing: ${file}`);
    return {
      id,
      photographer,
      kind: kind === 'shoes' ? (row.shoe_type ?? '') : kind,
      category,
      acceptableColors: names(row.colors || moreColors.get(id)),
      acceptablePatterns: names(patterns.get(id)),
      file,
      maskFile: existsSync(maskFile) ? maskFile : null,
    };
  });
}

export function inSplit(photos: LabelledPhoto[], split: Split): LabelledPhoto[] {
  const counts = new Map<string, number>();
  for (const { photographer } of photos)
    counts.set(photographer, (counts.get(photographer) ?? 0) + 1);
  return photos.filter(
    ({ photographer }) =>
      split === 'all' || splitOf(photographer, counts.get(photographer) ?? 0) === split,
  );
}
