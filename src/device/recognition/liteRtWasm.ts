import { loadAndCompile, loadLiteRt, Tensor, unloadLiteRt } from '@litertjs/core';

import type { RunModel } from '@/domain/recognition/network';

interface LiteRtFiles {
  /** What the runtime's Emscripten script exports. */
  moduleFactory: unknown;
  wasmLocation: string;
}

/** Starts LiteRT's WebAssembly build, in a worker or in Node. */
export async function startLiteRt({ moduleFactory, wasmLocation }: LiteRtFiles): Promise<void> {
  // LiteRT expects to import its script by URL and then find these globals. Ours is bundled, so
  // that it is cached with the app, and there is nothing left to import.
  Object.assign(globalThis, {
    importScripts: () => undefined,
    ModuleFactory: moduleFactory,
    Module: { locateFile: () => wasmLocation, printErr: reportErrorsOnly },
  });
  unloadLiteRt();
  await loadLiteRt('');
}

export async function loadWasmModel(model: string | Uint8Array): Promise<RunModel> {
  const compiled = await loadAndCompile(model, { accelerator: 'wasm' });
  return async ({ data, width, height }, settings) => {
    const inputs = [new Tensor(data, [height, width, 4]), new Tensor(settings, [settings.length])];
    const [output] = await compiled.run(inputs).finally(() => inputs.map((one) => one.delete()));
    try {
      return (await output!.data()).slice().buffer;
    } finally {
      output!.delete();
    }
  };
}

/** The runtime writes its start-up notes to the error stream too. */
function reportErrorsOnly(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}
