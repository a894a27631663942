import { parseArgs } from 'node:util';

import { closest } from '@/domain/recognition/descriptor';
import { seededRandom } from '@/domain/seededRandom';

import { writeCutOutSheet } from './evaluate/cutOutSheet';
import { inSplit, readLabelledPhotos, SPLITS } from './evaluate/labelledPhotos';
import {
  categoryMeasures,
  colorMeasures,
  cutOutMeasure,
  lookAlikeMeasures,
  newKindMeasures,
  seeAll,
  sidewaysMeasure,
  type Measure,
} from './evaluate/measures';
import { nodeRecognizer, SHIPPED_MODEL } from './evaluate/nodeRecognizer';

const USAGE = `Usage: npm run evaluate -- --data DIR [options]

  --data DIR        Holds labels.csv, photos/ID.jpg and, for look-alikes, masks/ID.png
  --split NAME      ${SPLITS.join(', ')} (default all). Use test on the folder the model was trained on
  --model FILE      Another .tflite file than the app's
  --new-kind KIND   Only measure learning a kind that this model was trained without
  --cut-outs FILE   Also draw the first 100 cut-outs into this PNG`;

function printRow(name: string, result: string, cases: string, target: string): void {
  console.log(
    `| ${name.padEnd(44)} | ${result.padStart(7)} | ${cases.padStart(5)} | ${target.padEnd(12)} |`,
  );
}

function print(measures: Measure[]): void {
  for (const { name, outcomes, target } of measures) {
    if (outcomes.length === 0) continue;
    const share = outcomes.filter(Boolean).length / outcomes.length;
    const goal = target ? `${Math.round(target * 100)}% ${share >= target ? 'met' : 'missed'}` : '';
    printRow(name, `${(share * 100).toFixed(1)}%`, String(outcomes.length), goal);
  }
}

async function printTime(name: string, work: () => unknown): Promise<void> {
  const times = [];
  for (let run = 0; run < 9; run++) {
    const start = performance.now();
    await work();
    times.push(performance.now() - start);
  }
  const median = times.sort((a, b) => a - b)[4] ?? NaN;
  printRow(name, `${median.toFixed(0)} ms`, String(times.length), '100 ms');
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      data: { type: 'string' },
      split: { type: 'string', default: 'all' },
      model: { type: 'string', default: SHIPPED_MODEL },
      'new-kind': { type: 'string' },
      'cut-outs': { type: 'string' },
    },
  });
  const split = SPLITS.find((name) => name === values.split);
  if (!values.data || !split) throw new Error(USAGE);
  const recognizer = nodeRecognizer(values.model);
  const seen = await seeAll(recognizer, inSplit(readLabelledPhotos(values.data), split));
  const [first] = seen;
  if (!first) throw new Error(`${values.data} has no photos in the split "${split}".`);

  const photographers = new Set(seen.map((photo) => photo.photographer)).size;
  console.log(`${seen.length} photos by ${photographers} photographers, split "${split}"\n`);
  printRow('Measure', 'Result', 'Cases', 'Target');
  printRow('---', '---:', '---:', '---');
  if (values['new-kind']) return print(newKindMeasures(seen, values['new-kind'], seededRandom(1)));

  print(categoryMeasures(seen));
  print([await sidewaysMeasure(recognizer, seen)]);
  print(colorMeasures(seen));
  print(await lookAlikeMeasures(recognizer, seen, seededRandom(1)));
  print([await cutOutMeasure(recognizer, seen)]);
  await printTime('Analysis of one photo, in Node', () => recognizer.analyze(first.thumb));
  const wardrobe = Array.from({ length: 5000 }, (_, index) => seen[index % seen.length] ?? first);
  await printTime('Look-alike search among 5,000, in Node', () =>
    closest(first.descriptor, wardrobe, 5),
  );
  if (values['cut-outs']) await writeCutOutSheet(recognizer, seen, values['cut-outs']);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
