/** The tables that a user can be told about. A backup can hold no other. */
export type RowKind =
  | 'items'
  | 'more_photos'
  | 'tags'
  | 'item_tags'
  | 'outfits'
  | 'outfit_items'
  | 'day_photos'
  | 'plans'
  | 'plan_items'
  | 'collections'
  | 'collection_items'
  | 'look_tags'
  | 'trips'
  | 'trip_items'
  | 'trip_lines'
  | 'kept_items'
  | 'waiting_items'
  | 'waiting_wears'
  | 'wishes'
  | 'settings';

export type BackupPart = 'manifest' | 'catalog' | 'photo';

/** How a backup is damaged. */
export type BackupFault =
  | { code: 'cut-short' }
  | { code: 'directory-unreadable' }
  | { code: 'manifest-unreadable' }
  | { code: 'manifest-incomplete' }
  | { code: 'part-missing'; part: BackupPart }
  | { code: 'part-altered'; part: BackupPart }
  | { code: 'not-a-picture' }
  | { code: 'catalog-unreadable' }
  | { code: 'catalog-holds-code' }
  | { code: 'mixed-versions' }
  | { code: 'invalid-row'; table: RowKind; column: string; name?: string }
  | { code: 'repeated-row'; table: RowKind }
  | { code: 'orphaned-row'; table: RowKind }
  | { code: 'archived-and-active' }
  | { code: 'mistyped-setting' }
  | { code: 'empty-outfit' };

/** The limit that a backup is past. */
export type BackupExcess =
  | { code: 'part-size'; part: BackupPart; megabytes: number }
  | { code: 'row-count'; table: RowKind; limit: number }
  | { code: 'expansion'; times: number }
  | { code: 'file-count' };

export type BackupProblem =
  | { code: 'not-a-backup' }
  | { code: 'backup-damaged'; fault: BackupFault }
  | { code: 'backup-too-large'; excess: BackupExcess }
  | { code: 'wardrobe-too-large'; excess: BackupExcess }
  | { code: 'zip-password' }
  | { code: 'zip-compression' }
  | { code: 'backup-needs-space' }
  | { code: 'job-canceled' };
