import { Directory, Paths } from 'expo-file-system';

import type { PhotoVariant } from '@/domain/photo/photo';

/** Found anew at each launch and never stored: iOS moves an app's folders when it updates. */
export const photoFolder = new Directory(Paths.document, 'photos');

export function photoFileName(id: string, variant: PhotoVariant): string {
  return variant === 'full' ? `${id}.jpg` : `${id}.thumb.jpg`;
}

export function photoIdOf(fileName: string): string {
  return fileName.replace(/(\.thumb)?\.jpg$/, '');
}
