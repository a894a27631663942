import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import { checkPhotoLength } from '@/domain/photo/file';
import { numberedName } from '@/domain/standInName';

import { preparePhoto } from './imaging.native';
import { documentCopyFolder } from './pickerCopies.native';

function photoFrom(copy: File, temporary: File | Directory): PickedPhoto {
  return {
    name: copy.name,
    prepare: () => preparePhoto(copy, copy.name),
    release: () => Promise.resolve().then(() => temporary.delete()),
  };
}

/**
 * Android gives the user's own document, under an id such as `image:18`. Only a copy into a folder
 * gets the name that the user sees, and only that copy is ever deleted.
 */
async function copyDocument(document: File, index: number): Promise<PickedPhoto> {
  const name = numberedName('File', index + 1);
  const folder = new Directory(documentCopyFolder(), randomUUID());
  try {
    checkPhotoLength(name, document.size);
    folder.create({ intermediates: true });
    await document.copy(folder);
    return photoFrom(folder.list()[0] as File, folder);
  } catch (cause) {
    if (folder.exists) folder.delete();
    const failure =
      cause instanceof UserError
        ? cause
        : new UserError({ code: 'photo-not-copied', name }, { cause });
    return { name, prepare: () => Promise.reject(failure), release: () => Promise.resolve() };
  }
}

async function pickFromFiles(): Promise<PickedPhoto[]> {
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['image/*'] });
  const photos: PickedPhoto[] = [];
  for (const [index, file] of (result ?? []).entries()) {
    // iOS hands over a copy already.
    photos.push(Platform.OS === 'ios' ? photoFrom(file, file) : await copyDocument(file, index));
  }
  return photos;
}

/**
 * Picks photos under their own file names. Both phones' galleries rename every photo, so a
 * spreadsheet's photo column could never match.
 */
export const pickNamedPhotos: (() => Promise<PickedPhoto[]>) | null = pickFromFiles;
