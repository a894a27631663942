import { parseArgs } from 'node:util';

import { seededRandom } from '@/domain/seededRandom';

import { writeCutOutSheet } from './evaluate/cutOutSheet';
import { inSplit, readLabelledPhotos, SPLITS } from './evaluate/labelledPhotos';
import {
  categoryMeasures,
  colorAndPatternMeasures,
  cutOutMeasure,
  kindMeasures,
  lookAlikeMeasures,
  seeAll,
  sidewaysMeasure,
  type Measure,
} from './evaluate/measures';
import { nodeRecognizer, SHIPPED_MODELS } from './evaluate/nodeRecognizer';

const USAGE = `Usage: npm run evaluate -- --data DIR [options]

  --data DIR        Holds labels.csv, photos/ID.jpg and, for look-alikes, masks/ID.png
  --split NAME      ${SPLITS.join(', ')} (default all). Use test on the folder the model was trained on
  --models DIR      Holds other .tflite files than the app's
  --retakes         Also read each photo sideways and on another floor, which takes three times as long
  --cut-outs FILE   Also draw the first 150 cut-outs into this PNG`;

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

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      data: { type: 'string' },
      split: { type: 'string', default: 'all' },
      models: { type: 'string', default: SHIPPED_MODELS },
      retakes: { type: 'boolean' },
      'cut-outs': { type: 'string' },
    },
  });
  const split = SPLITS.find((name) => name === values.split);
  if (!values.data || !split) throw new Error(USAGE);
  const recognizer = nodeRecognizer(values.models);
  const seen = await seeAll(recognizer, inSplit(readLabelledPhotos(values.data), split));
  if (seen.length === 0) throw new Error(`${values.data} has no photos in the split "${split}".`);

  const photographers = new Set(seen.map((photo) => photo.photographer)).size;
  console.log(`${seen.length} photos by ${photographers} photographers, split "${split}"\n`);
  printRow('Measure', 'Result', 'Cases', 'Target');
  printRow('---', '---:', '---:', '---');
  print(categoryMeasures(seen));
  print(kindMeasures(seen));
  print(colorAndPatternMeasures(seen));
  print([cutOutMeasure(seen)]);
  if (values['cut-outs']) await writeCutOutSheet(recognizer, seen, values['cut-outs']);
  if (!values.retakes) return;
  print(await lookAlikeMeasures(recognizer, seen, seededRandom(1)));
  print([await sidewaysMeasure(recognizer, seen)]);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
