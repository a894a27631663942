import { mkdir } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { LIMITS } from '@/data/backup/format';
import { openStore } from '@/data/store';
import { MS_PER_DAY } from '@/domain/day';
import { seededRandom } from '@/domain/seededRandom';

import { memoryPhotos } from './harness/memoryPhotos';
import { nodeTools, writeBackup } from './harness/nodeBackups';
import { openNodeDatabase } from './harness/nodeDatabase';
import { generateWardrobe } from './wardrobe/generate';

const USAGE = `Usage: npm run sample -- --items N --days N --out FILE [--seed N] [--photos FOLDER]

Writes a made-up wardrobe as a backup, to open with "Import backup" in Settings.
Its outfits go back --days days from yesterday. The same options give the same file all day.`;

const MOST_DAYS = 15_000;

function wholeNumber(option: string, text: string, most: number): number {
  if (/^\d+$/.test(text) && Number(text) <= most) return Number(text);
  throw new Error(`--${option} must be a whole number from 0 to ${most}, not "${text}".`);
}

/** Shaped like the app's own ids, but the same on every run. */
function seededIds(seed: number): () => string {
  const random = seededRandom(seed);
  const digit = (): string => Math.floor(random() * 16).toString(16);
  let count = 0;
  return () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-'.replace(/x/g, digit) + (count++).toString(16).padStart(12, '0');
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      items: { type: 'string', default: '120' },
      days: { type: 'string', default: '365' },
      out: { type: 'string' },
      seed: { type: 'string', default: '1' },
      photos: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (!values.out) throw new Error(`--out is required.\n\n${USAGE}`);
  const items = wholeNumber('items', values.items, LIMITS.items);
  const days = wholeNumber('days', values.days, MOST_DAYS);
  const seed = wholeNumber('seed', values.seed, 2 ** 31);
  // npm runs a script in the project's root, whatever folder it was called from.
  const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
  const out = fromCaller(values.out);

  const midnight = Date.now() - (Date.now() % MS_PER_DAY);
  const store = await openStore({
    database: openNodeDatabase(),
    photos: memoryPhotos(),
    clock: { now: () => midnight, timeZone: () => 'UTC' },
    newId: seededIds(seed),
    isPremium: () => true,
  });
  const photoFolder = values.photos && fromCaller(values.photos);
  await generateWardrobe(store, { items, days, seed, photoFolder });
  await mkdir(dirname(out), { recursive: true });
  await writeBackup(store, nodeTools, out);
  console.log(`Wrote ${items} items and ${days} days of history to ${out}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
