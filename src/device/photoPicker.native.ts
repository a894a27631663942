import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PhotoSource, PickedPhoto, PickResult } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';

import { preparePhoto } from './imaging.native';
import { holdCopy, releaseCopy, sweepPickerCopies } from './photo/pickerCopies.native';

/** The picker never asks: iOS would show a black camera, and Android a vague error. */
async function openCamera(): Promise<ImagePickerResponse> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
  if (status !== RESULTS.GRANTED) return { errorCode: 'permission' };
  return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
}

/** The system's photo picker, which needs no permission. */
function openGallery(many: boolean): Promise<ImagePickerResponse> {
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: many ? 0 : 1,
    // iOS then turns RAW into JPEG. Android would decode each HEIC at full size to convert it.
    assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
  });
}

function toPicked({ uri, fileName }: Asset, fallbackName: string): PickedPhoto {
  const file = new File(uri!);
  // A name equal to the copy's own is one that the picker made up.
  const name = fileName && fileName !== file.name ? fileName : fallbackName;
  holdCopy(file);
  return {
    name,
    prepare: () => preparePhoto(file, name),
    release: () => Promise.resolve().then(() => releaseCopy(file)),
  };
}

let isOpen = false;

export async function pickPhotos(source: PhotoSource, { many = false } = {}): Promise<PickResult> {
  // The library keeps one callback, so a double tap would lose the first answer.
  if (isOpen) return { outcome: 'cancelled' };
  isOpen = true;
  const opening = source === 'camera' ? openCamera() : openGallery(many);
  const response = await opening.finally(() => (isOpen = false));
  const photos = (response.assets ?? []).map((asset, index, all) =>
    toPicked(asset, all.length > 1 ? `Photo ${index + 1}` : 'Photo'),
  );
  sweepPickerCopies();
  switch (response.errorCode) {
    case undefined:
      return photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' };
    case 'permission':
      return { outcome: 'denied' };
    case 'camera_unavailable':
      throw new UserError('No camera was found. You can still pick a photo from your gallery.');
    case 'others':
      throw new UserError(`The ${source} gave no photo. ${response.errorMessage ?? 'Try again.'}`);
  }
}
