import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { COLOR_LABELS, KIND_LABELS, PATTERN_LABELS } from '@/domain/recognition/labels';
import { MODEL_ID } from '@/domain/recognition/network';

import { garmentScene } from '../support/garmentScenes';

const shipped = (file: string) => readFileSync(`assets/model/${file}`);

test('the model files fit in 25 MB', () => {
  const bytes = shipped('garments.tflite').length + shipped('cutter.tflite').length;
  expect(bytes).toBeLessThanOrEqual(25_000_000);
});

test('MODEL_ID follows the model file, so that a new model rebuilds descriptors', () => {
  const hash = createHash('sha256').update(shipped('garments.tflite')).digest('hex');
  expect(MODEL_ID).toBe(hash.slice(0, 8));
});

test('the app reads the labels that the model was built with', () => {
  expect(JSON.parse(shipped('labels.json').toString())).toEqual({
    kinds: KIND_LABELS,
    colors: COLOR_LABELS,
    patterns: PATTERN_LABELS,
  });
});

describe('the evaluation command', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'evaluate-'));
  const label = (...rows: string[]) =>
    writeFileSync(path.join(folder, 'labels.csv'), ['id,category,colors', ...rows].join('\n'));
  const evaluate = () =>
    spawnSync('npm', ['run', '-s', 'evaluate', '--', '--data', folder, '--retakes'], {
      encoding: 'utf8',
    });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('runs the real model, and counts a wrong label as a miss', async () => {
    const shirt = await garmentScene({ garment: 'tShirt', fill: '#b3202a' });
    const pants = await garmentScene({ garment: 'pants', fill: '#27477f' });
    mkdirSync(path.join(folder, 'photos'));
    writeFileSync(path.join(folder, 'photos/shirt.jpg'), shirt);
    writeFileSync(path.join(folder, 'photos/pants.jpg'), pants);
    label('shirt,top,red', 'pants,bottom,blue', 'shirt,shoes,', 'pants,shoes,');

    const table = evaluate().stdout.replace(/ +/g, ' ');
    expect(table).toContain('| Category, first guess | 50.0% | 4 | 97% missed |');
    expect(table).toContain('| Category, sideways photos | 50.0% | 4 |');
    expect(table).toContain('| Color, first guess | 100.0% | 2 | 93% met |');
  }, 120_000);

  test('names the row of a bad label', () => {
    label('shirt,tops,red');
    expect(evaluate()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Row 2 of labels.csv has the unknown category "tops".'),
    });
  }, 120_000);
});
