import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TILE } from '@/domain/recognition/cutOut';
import { VIEW, type RunModel } from '@/domain/recognition/network';

import { loadNodeModel, SHIPPED_MODELS } from '../../../../scripts/evaluate/nodeRecognizer';
import type { AppProcess } from '../appProcess';
import { hybridObject } from '../nitro';

const LIBRARY = 'react-native-fast-tflite';

type Shipped = { file: string; size: typeof VIEW; loaded?: Promise<RunModel> };

// A model is slow to load, so all phones share each one.
const MODELS: Shipped[] = [
  { file: path.join(SHIPPED_MODELS, 'garments.tflite'), size: VIEW },
  { file: path.join(SHIPPED_MODELS, 'cutter.tflite'), size: TILE },
];

export const AssetLoader = (app: AppProcess) =>
  hybridObject(app, [LIBRARY, 'AssetLoader'], {
    loadAsset: async (uri: string) =>
      new Uint8Array(readFileSync(app.phone.disk.pathOf(uri))).buffer,
  });

export function TfliteModule(app: AppProcess) {
  const sources = new WeakMap<Model, Shipped>();

  class Model {
    async run([pixels, settings]: [ArrayBuffer, ArrayBuffer]) {
      const shipped = sources.get(this)!;
      const run = await (shipped.loaded ??= loadNodeModel(shipped.file));
      const data = new Uint8Array(pixels);
      return [
        await run({ ...shipped.size, data, order: '' }, new Float32Array<ArrayBuffer>(settings)),
      ];
    }
  }

  hybridObject(app, [LIBRARY, 'TfliteModel'], Model.prototype);
  return hybridObject(app, [LIBRARY, 'TfliteModule'], {
    createModel(bytes: ArrayBuffer) {
      const shipped = MODELS.find(({ file }) => readFileSync(file).equals(Buffer.from(bytes)));
      if (!shipped) throw new Error('These bytes are no shipped model.');
      const model = new Model();
      sources.set(model, shipped);
      return model;
    },
  });
}
