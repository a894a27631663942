import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import type { AppProcess } from '../appProcess';
import { fileUri } from '../disk';
import { expoModule, SharedObject } from '../expo';
import { bitmapOf, drawing, type Bitmap } from './bitmap';

interface Limits {
  maxWidth?: number;
  maxHeight?: number;
}

export function ExpoImageManipulator(app: AppProcess) {
  const { disk } = app.phone;

  class Image extends SharedObject {
    #bitmap: Bitmap;

    constructor(bitmap: Bitmap) {
      super();
      this.#bitmap = bitmap;
    }

    get width() {
      return this.#bitmap.width;
    }

    get height() {
      return this.#bitmap.height;
    }

    async saveAsync({ format, compress }: { format: 'jpeg' | 'png' | 'webp'; compress: number }) {
      const options = format === 'png' ? {} : { quality: compress * 100 };
      const bytes = await drawing(this.#bitmap).toFormat(format, options).toBuffer();
      const path = disk.put(
        join(disk.cache, 'ImageManipulator', `${randomUUID()}.${format}`),
        disk.isNearlyFull ? bytes.subarray(0, bytes.length >> 1) : bytes,
      );
      return { uri: fileUri(path), width: this.width, height: this.height };
    }
  }

  class Context extends SharedObject {
    #source: [uri: string, limits: Limits];

    constructor(uri: string, limits: Limits = {}) {
      super();
      this.#source = [uri, limits];
    }

    async renderAsync() {
      const [uri, { maxWidth, maxHeight }] = this.#source;
      const upright = sharp(readFileSync(disk.pathOf(uri))).autoOrient();
      const fit = { fit: 'inside', withoutEnlargement: true } as const;
      return new Image(await bitmapOf(upright.resize(maxWidth, maxHeight, fit)));
    }
  }

  return expoModule(app, {
    folder: 'node_modules/expo-image-manipulator',
    classes: [Image, Context],
    members: { manipulate: (uri: string, limits?: Limits) => new Context(uri, limits) },
  });
}
