import { storedType } from '@/domain/photo/storedType';

/** A photo that was cut short still shows its top, so only the start counts. */
export function isPhoto(bytes: Uint8Array): boolean {
  return storedType(bytes) !== undefined;
}

const TAB = 9;

/**
 * Format 1 exported whatever a photo's file held, also the zeros or noise that a power cut leaves.
 * No fault of storage turns a photo into text.
 */
export function isRuinedPhoto(bytes: Uint8Array, schemaVersion: number): boolean {
  return schemaVersion === 1 && bytes.subarray(0, 512).some((byte) => byte < TAB);
}
