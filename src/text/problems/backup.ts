import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import type { BackupExcess, BackupProblem } from '@/domain/problems/backup';

import { ROW_PHRASES } from '../rows';
import { FAULT_TEXTS } from './backupFaults';
import { textFrom, type Texts } from './texts';

/** Each is the clause after "This backup is too large to restore:". */
const EXCESS_TEXTS: Texts<BackupExcess> = {
  'part-size': ({ part, megabytes }) =>
    ({
      manifest: t`its list of contents is larger than ${megabytes} MB`,
      catalog: t`its catalog is larger than ${megabytes} MB`,
      photo: t`one of its photos is larger than ${megabytes} MB`,
    })[part],
  'row-count': ({ table, limit }) => {
    const rows = ROW_PHRASES[table].counted(limit, i18n.number(limit));
    return t`it has more than ${rows}`;
  },
  expansion: ({ times }) =>
    plural(times, {
      one: 'it unpacks to more than # time its size',
      other: 'it unpacks to more than # times its size',
    }),
  'file-count': () => t`it holds too many files`,
};

export const BACKUP_TEXTS: Texts<BackupProblem> = {
  'not-a-backup': () =>
    t`This file is not a Wardrobe Inventory backup. Choose a zip made with “Export backup”.`,
  'backup-damaged': ({ fault }) => {
    const cause = textFrom(FAULT_TEXTS, fault);
    return t`This backup is damaged: ${cause}. Nothing was changed.`;
  },
  'backup-too-large': ({ excess }) => {
    const cause = textFrom(EXCESS_TEXTS, excess);
    return t`This backup is too large to restore: ${cause}. Nothing was changed.`;
  },
  'wardrobe-too-large': ({ excess }) => {
    const cause = textFrom(EXCESS_TEXTS, excess);
    return t`This wardrobe is too large for a backup: ${cause}. No backup was made.`;
  },
  'zip-password': () => t`This zip has a password. Unzip it, then zip it again without one.`,
  'zip-compression': () =>
    t`This zip uses a kind of compression that the app cannot read. Unzip it, then zip it again with the usual settings.`,
  'backup-needs-space': () =>
    t`Storage is full, so no backup was made. It needs about as much free space as your photos take.`,
  'job-canceled': () => t`Canceled. Nothing was changed.`,
};
