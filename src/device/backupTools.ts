import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { BackupTools } from '@/data/ports/backupTools';

import { openScratchDatabase } from './database';

export const backupTools: BackupTools = {
  openScratch: openScratchDatabase,
  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
};
