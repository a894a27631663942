/** What a command was meant for is no longer as the screen showed it. */
export type RecordProblem =
  | { code: 'item-deleted' }
  | { code: 'one-item-deleted' }
  | { code: 'outfit-deleted' }
  | { code: 'collection-deleted' }
  | { code: 'wish-gone' }
  | { code: 'day-taken' }
  | { code: 'day-changed' }
  | { code: 'photo-changed' };
