import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import sharp from 'sharp';

import type { Recognizer } from '@/data/ports/recognizer';
import { createRecognizer } from '@/data/recognition/createRecognizer';
import { loadWasmModel, startLiteRt } from '@/device/recognition/liteRtWasm';
import type { RunModel } from '@/domain/recognition/network';

const ROOT = path.join(__dirname, '../..');
const RUNTIME = path.join(ROOT, 'node_modules/@litertjs/core/wasm/litert_wasm_compat_internal');
export const SHIPPED_MODELS = path.join(ROOT, 'assets/model');

function startInNode(): Promise<void> {
  // The script is CommonJS inside an ES module package, so Node will not load it either way.
  const source = `${readFileSync(`${RUNTIME}.js`, 'utf8')}\nreturn ModuleFactory;`;
  const script = compileFunction(source, ['require', '__dirname']) as (
    ...given: unknown[]
  ) => unknown;
  Object.assign(globalThis, { self: globalThis });
  // LiteRT warns at length that Node has no WebGPU, which it does not need.
  const warn = console.warn;
  console.warn = () => undefined;
  return startLiteRt({
    moduleFactory: script(createRequire(RUNTIME), path.dirname(RUNTIME)),
    wasmLocation: `${RUNTIME}.wasm`,
  }).finally(() => (console.warn = warn));
}

let started: Promise<void> | undefined;

/** Runs a .tflite file on the same WebAssembly runtime as the browser. */
export async function loadNodeModel(file: string): Promise<RunModel> {
  await (started ??= startInNode());
  return loadWasmModel(new Uint8Array(readFileSync(file)));
}

export function nodeRecognizer(folder = SHIPPED_MODELS): Recognizer {
  return createRecognizer({
    loadModel: (name) => loadNodeModel(path.join(folder, `${name}.tflite`)),
    async decode(jpeg, choose) {
      const excerpt = choose(await sharp(jpeg).metadata());
      const { x: left, y: top, ...size } = excerpt.from;
      const { width, height } = excerpt.to;
      const data = await sharp(jpeg)
        .extract({ left, top, ...size })
        .resize(width, height, { fit: 'fill', kernel: 'linear' })
        .ensureAlpha()
        .raw()
        .toBuffer();
      return { excerpt, pixels: { width, height, data: new Uint8Array(data), order: 'RGBA' } };
    },
    encodePng: ({ width, height, data }) =>
      sharp(data, { raw: { width, height, channels: 4, premultiplied: true } })
        .png()
        .toBuffer(),
  });
}
