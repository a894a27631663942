import { isPhoto } from '@/data/backup/photoCheck';
import type { BackupTools } from '@/data/ports/backupTools';

import { openScratchDatabase } from '../database/database';
import { sha256 } from './sha256';

export const backupTools: BackupTools = {
  openScratch: openScratchDatabase,
  sha256,
  isPhoto,
};
