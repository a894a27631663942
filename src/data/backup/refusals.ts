import { UserError } from '@/domain/errors';
import type { BackupExcess, BackupFault } from '@/domain/problems/backup';

export class NotABackup extends UserError {
  constructor() {
    super({ code: 'not-a-backup' });
  }
}

export class DamagedBackup extends UserError {
  constructor(fault: BackupFault, cause?: unknown) {
    super({ code: 'backup-damaged', fault }, { cause });
  }
}

export class OversizedBackup extends UserError {
  constructor(excess: BackupExcess) {
    super({ code: 'backup-too-large', excess });
  }
}

export class OversizedWardrobe extends UserError {
  constructor(excess: BackupExcess) {
    super({ code: 'wardrobe-too-large', excess });
  }
}
