import { t } from '@lingui/core/macro';

import type { StorageProblem } from '@/domain/problems/storage';

import type { Texts } from './texts';

export const STORAGE_TEXTS: Texts<StorageProblem> = {
  'storage-full': () => t`Storage is full, so nothing was saved. Free up some space and try again.`,
  'storage-failed': ({ detail }) => t`Nothing was saved, because storage failed: ${detail}`,
  'newer-format': ({ found, supported }) =>
    t`This data comes from a newer version of the app (format ${found}; this version reads up to ${supported}). Update the app to open it.`,
  'wardrobe-replaced': () =>
    t`That change was not saved, because the wardrobe it was for has been replaced.`,
  'deletion-unfinished': ({ left }) =>
    left === 'photos'
      ? t`Your wardrobe is deleted, but some photos could not be erased. Press Delete to try again.`
      : t`Your wardrobe is deleted, but some old copies of it could not be erased. Press Delete to try again.`,
};
