import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import sharp from 'sharp';

import type { Recognizer } from '@/data/ports/recognizer';
import { createRecognizer } from '@/data/recognition/createRecognizer';
import { loadWasmNetwork } from '@/device/recognition/liteRtWasm';
import type { RunNetwork } from '@/domain/recognition/network';
import type { Pixels } from '@/domain/recognition/pixels';

const ROOT = path.join(__dirname, '../..');
const RUNTIME = path.join(ROOT, 'node_modules/@litertjs/core/wasm/litert_wasm_compat_internal');
export const SHIPPED_MODEL = path.join(ROOT, 'assets/model/garments.tflite');

/** The same WebAssembly runtime that the browser runs. */
export function loadNodeNetwork(modelFile: string): Promise<RunNetwork> {
  // The script is CommonJS inside an ES module package, so Node will not load it either way.
  const source = `${readFileSync(`${RUNTIME}.js`, 'utf8')}\nreturn ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname']) as (
    ...given: unknown[]
  ) => unknown;
  Object.assign(globalThis, { self: globalThis });
  // LiteRT warns at length that Node has no WebGPU, which it does not need.
  const warn = console.warn;
  console.warn = () => undefined;
  return loadWasmNetwork({
    moduleFactory: script(createRequire(RUNTIME), path.dirname(RUNTIME)),
    wasmLocation: `${RUNTIME}.wasm`,
    model: new Uint8Array(readFileSync(modelFile)),
  }).finally(() => (console.warn = warn));
}

export async function decode(jpeg: Uint8Array, longEdge: number): Promise<Pixels> {
  const { data, info } = await sharp(jpeg)
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function nodeRecognizer(modelFile: string): Recognizer {
  return createRecognizer({
    loadNetwork: () => loadNodeNetwork(modelFile),
    decode,
    encode: ({ width, height, data }, quality) =>
      sharp(data, { raw: { width, height, channels: 4 } })
        .jpeg({ quality: quality * 100 })
        .toBuffer(),
    pause: () => Promise.resolve(),
  });
}
