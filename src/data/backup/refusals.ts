import { UserError } from '@/domain/errors';

export class NotABackup extends UserError {
  constructor() {
    super('This file is not a Wardrobe Inventory backup. Choose a zip made with “Export backup”.');
  }
}

export class DamagedBackup extends UserError {
  constructor(fault: string, cause?: unknown) {
    super(`This backup is damaged: ${fault}. Nothing was changed.`, { cause });
  }
}

export class OversizedBackup extends UserError {
  constructor(excess: string) {
    super(`This backup is too large to restore: ${excess}. Nothing was changed.`);
  }
}

export class OversizedWardrobe extends UserError {
  constructor(excess: string) {
    super(`This wardrobe is too large for a backup: ${excess}. No backup was made.`);
  }
}
