import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MODEL_ID } from '@/domain/recognition/network';

import { garmentScene } from '../support/garmentScenes';

const model = readFileSync('assets/model/garments.tflite');

test('the model fits in 4 MB', () => {
  expect(model.length).toBeLessThanOrEqual(4_000_000);
});

test('MODEL_ID follows the model file, so that a new model rebuilds descriptors', () => {
  expect(MODEL_ID).toBe(createHash('sha256').update(model).digest('hex').slice(0, 8));
});

describe('the evaluation command', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'evaluate-'));
  const label = (...rows: string[]) =>
    writeFileSync(path.join(folder, 'labels.csv'), ['id,category,colors', ...rows].join('\n'));
  const evaluate = () =>
    spawnSync('npm', ['run', '-s', 'evaluate', '--', '--data', folder], { encoding: 'utf8' });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('runs the real model, and counts a wrong label as a miss', async () => {
    const shirt = await garmentScene({ garment: 'tShirt', fill: '#b3202a' });
    const pants = await garmentScene({ garment: 'pants', fill: '#27477f' });
    mkdirSync(path.join(folder, 'photos'));
    writeFileSync(path.join(folder, 'photos/shirt.jpg'), shirt);
    writeFileSync(path.join(folder, 'photos/pants.jpg'), pants);
    label('shirt,top,red', 'pants,bottom,blue', 'shirt,shoes,', 'pants,shoes,');

    const table = evaluate().stdout.replace(/ +/g, ' ');
    expect(table).toContain('| Category, first guess | 50.0% | 4 | 95% missed |');
    expect(table).toContain('| Category, sideways photos | 50.0% | 4 |');
    expect(table).toContain('| Color, acceptable | 100.0% | 2 | 87% met |');
  }, 120_000);

  test('names the row of a bad label', () => {
    label('shirt,tops,red');
    expect(evaluate()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Row 2 of labels.csv has the unknown category "tops".'),
    });
  }, 120_000);
});
