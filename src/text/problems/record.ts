import { t } from '@lingui/core/macro';

import type { RecordProblem } from '@/domain/problems/record';

import type { Texts } from './texts';

export const RECORD_TEXTS: Texts<RecordProblem> = {
  'item-deleted': () => t`That item has been deleted.`,
  'one-item-deleted': () => t`One of those items has been deleted.`,
  'outfit-deleted': () => t`That outfit has been deleted.`,
  'collection-deleted': () => t`That has been deleted.`,
  'wish-gone': () => t`That is no longer on your wishlist.`,
  'day-taken': () => t`That day already has an outfit.`,
  'day-changed': () => t`That day has changed since, so it was left as it is.`,
  'photo-changed': () => t`The photo has changed in the meantime. Try again.`,
};
