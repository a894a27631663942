import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type {
  Errand,
  InterruptedPick,
  PhotoSource,
  PickedPhoto,
  PickOptions,
  PickResult,
} from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import { numberedName, UNNAMED_PHOTO } from '@/domain/standInName';

import { preparePhoto } from './imaging.native';
import { lostShots, whileCameraIsOpen } from './lostShots.native';
import { holdCopy, releaseCopy, sweepPickerCopies } from './pickerCopies.native';

/** The picker never asks: iOS would show a black camera, and Android a vague error. */
async function openCamera(errand: Errand): Promise<ImagePickerResponse> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
  if (status !== RESULTS.GRANTED) return { errorCode: 'permission' };
  return whileCameraIsOpen(errand, () =>
    launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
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

function notCopied(name: string): UserError {
  const from = Platform.OS === 'ios' ? 'icloud' : 'gallery';
  return new UserError({ code: 'photo-not-downloaded', name, from });
}

function toPicked(copy: File, name: string): PickedPhoto {
  return {
    name,
    // The picker reports a failed download as a photo like any other, with no file or an empty one.
    prepare: () => (copy.size > 0 ? preparePhoto(copy, name) : Promise.reject(notCopied(name))),
    release: () => Promise.resolve().then(() => releaseCopy(copy)),
  };
}

/** The library makes up its copy's name, and Android's picker gives a row number: `18.jpg`. */
function ownName({ fileName }: Asset, copy: File): string | undefined {
  return fileName && fileName !== copy.name && !/^\d+\.\w+$/.test(fileName) ? fileName : undefined;
}

async function ask(
  source: PhotoSource,
  { many = false, errand }: PickOptions,
): Promise<PickResult> {
  const response = await (source === 'camera' ? openCamera(errand) : openGallery(many));
  const photos = (response.assets ?? []).map((asset, index, all) => {
    const copy = new File(asset.uri!);
    holdCopy(copy, source === 'camera' ? errand : null);
    return toPicked(
      copy,
      ownName(asset, copy) ?? (all.length > 1 ? numberedName('Photo', index + 1) : UNNAMED_PHOTO),
    );
  });
  sweepPickerCopies();
  switch (response.errorCode) {
    case undefined:
      return photos.length > 0 ? { outcome: 'picked', photos } : { outcome: 'cancelled' };
    case 'permission':
      return { outcome: 'denied' };
    case 'camera_unavailable':
      throw new UserError({ code: 'no-camera' });
    case 'others':
      throw new UserError({ code: 'picker-failed', source, detail: response.errorMessage });
  }
}

interface Pick {
  errand: Errand;
  answer: Promise<PickResult>;
  isAbandoned?: boolean;
}

let open: Pick | undefined;
const abandoned: Pick[] = [];

export async function pickPhotos(source: PhotoSource, options: PickOptions): Promise<PickResult> {
  // The library keeps one callback, so a second call would lose the first answer.
  if (open) return { outcome: 'cancelled' };
  const pick: Pick = (open = { errand: options.errand, answer: ask(source, options) });
  const result = await pick.answer.finally(() => (open = undefined));
  return pick.isAbandoned ? { outcome: 'cancelled' } : result;
}

/** The screens are gone but the app runs on. The open pick's answer waits for the next ones. */
export function abandonPick(): void {
  if (!open || open.isAbandoned) return;
  open.isAbandoned = true;
  abandoned.push(open);
}

async function awaitAnswer({ errand, answer }: Pick): Promise<InterruptedPick> {
  const result = await answer.catch(() => null);
  return { errand, photos: result?.outcome === 'picked' ? result.photos : [] };
}

/** Gives each pick once that earlier screens, or an earlier run of the app, did not see end. */
export async function takeOverPicks(): Promise<InterruptedPick[]> {
  const answers = abandoned.splice(0).map(awaitAnswer);
  const shots = (await lostShots()).splice(0).map(({ errand, copy }) => ({
    errand,
    photos: copy ? [toPicked(copy, UNNAMED_PHOTO)] : [],
  }));
  return [...shots, ...(await Promise.all(answers))];
}
