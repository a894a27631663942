import { createHash, randomUUID } from 'node:crypto';

import type { AppProcess } from '../appProcess';
import { expoModule, SharedObject } from '../expo';

export const ExpoCrypto = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-crypto',
    probed: ['digestAsync'],
    members: {
      randomUUID: () => randomUUID(),
      digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
        output.set(createHash(algorithm).update(data).digest()),
    },
  });

export const ExpoCryptoAES = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-crypto',
    members: {
      EncryptionKey: class extends SharedObject {},
      SealedData: class extends SharedObject {},
    },
  });
