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
  kind: string;
  category: Category;
  /** The acceptable names, best first. Empty if the photo has no color label. */
  acceptableColors: string[];
  file: string;
  maskFile: string | null;
}

type Row = Partial<Record<'id' | 'photographer' | 'kind' | 'category' | 'colors', string>>;

const TRAINING = path.join(__dirname, '../../training');

function readRows(file: string): Row[] {
  return Papa.parse<Row>(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;
}

/** The rule of `split_of` in training/dataset.py. */
function splitOf(photographer: string, photoCount: number): Split {
  if (photoCount > 50) return 'train';
  const bucket = createHash('sha256').update(photographer).digest().readUint8();
  return bucket < 54 ? 'test' : bucket < 90 ? 'tune' : 'train';
}

export function readLabelledPhotos(folder: string): LabelledPhoto[] {
  const labels = path.join(folder, 'labels.csv');
  if (!existsSync(labels)) throw new Error(`${folder} has no labels.csv.`);
  const moreColors = new Map(
    readRows(path.join(TRAINING, 'more-colors.csv')).map((row) => [row.id, row.colors]),
  );
  return readRows(labels).map(({ id = '', photographer = '', kind = '', ...row }, index) => {
    const category = CATEGORIES.find((name) => name === row.category);
    const file = path.join(folder, 'photos', `${id}.jpg`);
    const maskFile = path.join(folder, 'masks', `${id}.png`);
    const where = `Row ${index + 2} of labels.csv`;
    if (!category) throw new Error(`${where} has the unknown category "${row.category ?? ''}".`);
    if (!existsSync(file)) throw new Error(`${where} names a photo that is missing: ${file}`);
    const acceptableColors = (row.colors || moreColors.get(id) || '').split('|').filter(Boolean);
    return {
      id,
      photographer,
      kind,
      category,
      acceptableColors,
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
