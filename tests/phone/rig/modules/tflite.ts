import { readFileSync } from 'node:fs';

import type { RunNetwork } from '@/domain/recognition/network';

import { loadNodeNetwork, SHIPPED_MODEL } from '../../../../scripts/evaluate/nodeRecognizer';
import type { AppProcess } from '../appProcess';
import { hybridObject } from '../nitro';

const LIBRARY = 'react-native-fast-tflite';

// LiteRT can be loaded only once in a process, so all phones share one network.
let network: Promise<RunNetwork> | undefined;

export const AssetLoader = (app: AppProcess) =>
  hybridObject(app, [LIBRARY, 'AssetLoader'], {
    loadAsset: async (uri: string) =>
      new Uint8Array(readFileSync(app.phone.disk.pathOf(uri))).buffer,
  });

export function TfliteModule(app: AppProcess) {
  class Model {
    async run([input]: [ArrayBuffer]) {
      const run = await (network ??= loadNodeNetwork(SHIPPED_MODEL));
      return [(await run(new Float32Array<ArrayBuffer>(input))).slice().buffer];
    }
  }

  hybridObject(app, [LIBRARY, 'TfliteModel'], Model.prototype);
  return hybridObject(app, [LIBRARY, 'TfliteModule'], {
    createModel(model: ArrayBuffer) {
      if (readFileSync(SHIPPED_MODEL).equals(Buffer.from(model))) return new Model();
      throw new Error('These bytes are not the shipped model.');
    },
  });
}
