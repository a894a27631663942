// The "compat" build needs no relaxed SIMD, so one 9 MB file serves every browser.
import moduleFactory from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import wasmLocation from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import { expose } from 'comlink';

import { createRecognizer } from '@/data/recognition/createRecognizer';
import type { Size } from '@/domain/photo/size';
import { fitWithin } from '@/domain/recognition/pixels';

import model from '../../../assets/model/garments.tflite';
import { loadWasmNetwork } from './liteRtWasm';

function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  return context;
}

expose(
  createRecognizer({
    loadNetwork: () => loadWasmNetwork({ moduleFactory, wasmLocation, model }),
    async decode(jpeg, longEdge) {
      const bitmap = await createImageBitmap(new Blob([jpeg.slice()]));
      const size = fitWithin(bitmap, longEdge);
      const context = blankCanvas(size);
      context.drawImage(bitmap, 0, 0, size.width, size.height);
      bitmap.close();
      return { ...size, data: context.getImageData(0, 0, size.width, size.height).data };
    },
    async encode(pixels, quality) {
      const context = blankCanvas(pixels);
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels.data), pixels.width), 0, 0);
      const jpeg = await context.canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    pause: () => Promise.resolve(),
  }),
);
