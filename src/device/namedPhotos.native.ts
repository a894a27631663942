import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedPhoto } from '@/data/ports/photoPicker';

import { preparePhoto } from './imaging.native';

async function pickFromFiles(): Promise<PickedPhoto[]> {
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: ['image/*'] });
  return (result ?? []).map((copy) => ({
    name: copy.name,
    prepare: () => preparePhoto(copy, copy.name),
    release: () => Promise.resolve().then(() => copy.delete()),
  }));
}

/**
 * Picks photos under their own file names, where the gallery does not give them: iOS's renames
 * every photo, so a spreadsheet's photo column could never match. The Files app hands over copies.
 */
export const pickNamedPhotos: (() => Promise<PickedPhoto[]>) | null =
  Platform.OS === 'ios' ? pickFromFiles : null;
