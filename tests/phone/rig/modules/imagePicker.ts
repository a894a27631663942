// After ImagePickerManager.mm and ImagePickerModuleImpl.java.
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { basename, extname, join } from 'node:path';

import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';
import { fileUri } from '../disk';
import type { UserFile } from '../systemScreens';

type Answer = (response: object) => void;

const FIRST_MEDIA_ID = 18;

export function ImagePicker({ bridge, phone }: AppProcess) {
  const isIos = phone.platform === 'ios';
  // The library keeps one callback, and a second call replaces it.
  let answer: Answer;
  const reply = (response: object) => bridge.call(answer, response);

  function newPath(extension: string): string {
    const id = randomUUID();
    const name = isIos ? id.toUpperCase() : `rn_image_picker_lib_temp_${id}`;
    return join(phone.disk.temporary, name + extension);
  }

  function copyOf({ name, buffer }: UserFile, index: number, isDownloaded: boolean) {
    const extension = extname(name) === '.png' ? '.png' : '.jpg';
    const path = newPath(extension);
    if (isDownloaded) phone.disk.put(path, buffer);
    if (isIos) return { uri: fileUri(path), fileName: basename(path) };
    // Android copies each photo a second time, and the system's picker hides its name.
    phone.disk.put(newPath(extension), buffer);
    return { uri: fileUri(path), fileName: `${FIRST_MEDIA_ID + index}${extension}` };
  }

  const members = {
    launchCamera(_options: object, callback: Answer) {
      answer = callback;
      const path = newPath('.jpg');
      if (!isIos) phone.disk.put(path, Buffer.alloc(0));
      phone.show({
        kind: 'camera',
        shoot(jpeg) {
          // Android's camera app writes the file even if this process has ended.
          phone.disk.put(path, jpeg);
          reply({ assets: [{ uri: fileUri(path), fileName: basename(path) }] });
        },
        cancel() {
          rmSync(path, { force: true });
          reply({ didCancel: true });
        },
      });
    },

    launchImageLibrary({ selectionLimit }: { selectionLimit: number }, callback: Answer) {
      answer = callback;
      phone.show({
        kind: 'gallery',
        choose(photos, { copyingMs = 0, notDownloaded = [] } = {}) {
          if (photos.length > (selectionLimit || Infinity)) {
            throw new Error(`The app lets only ${selectionLimit} be chosen.`);
          }
          const assets = photos.map((photo, index) =>
            copyOf(photo, index, !notDownloaded.includes(photo.name)),
          );
          phone.loop.post(() => reply({ assets }), copyingMs);
        },
        fail: (errorMessage) => reply({ errorCode: 'others', errorMessage }),
        cancel: () => reply({ didCancel: true }),
      });
    },
  };
  const declared = turboSpec('react-native-image-picker/src/platforms/NativeImagePicker.ts');
  return bridge.expose('ImagePicker', members, { declared });
}
