import { loadAndCompile, loadLiteRt, Tensor, unloadLiteRt } from '@litertjs/core';

import { VIEW_SIDE, type RunNetwork } from '@/domain/recognition/network';

interface LiteRtFiles {
  /** What the runtime's Emscripten script exports. */
  moduleFactory: unknown;
  wasmLocation: string;
  model: string | Uint8Array;
}

/** Starts LiteRT's WebAssembly build, in a worker or in Node. */
export async function loadWasmNetwork({
  moduleFactory,
  wasmLocation,
  model,
}: LiteRtFiles): Promise<RunNetwork> {
  // LiteRT expects to import its script by URL and then find these globals. Ours is bundled, so
  // that it is cached with the app, and there is nothing left to import.
  Object.assign(globalThis, {
    importScripts: () => undefined,
    ModuleFactory: moduleFactory,
    Module: { locateFile: () => wasmLocation, printErr: reportErrorsOnly },
  });
  unloadLiteRt();
  await loadLiteRt('');
  const compiled = await loadAndCompile(model, { accelerator: 'wasm' });

  return async (view) => {
    const input = new Tensor(view, [1, VIEW_SIDE, VIEW_SIDE, 3]);
    const outputs = await compiled.run([input]).finally(() => input.delete());
    const values = Float32Array.from((await outputs[0]?.data()) ?? []);
    for (const output of outputs) output.delete();
    return values;
  };
}

/** The runtime writes its start-up notes to the error stream too. */
function reportErrorsOnly(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}
