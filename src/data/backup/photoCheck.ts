/** Every stored photo is a JPEG. One that was cut short still shows its top, so only the start counts. */
export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;
}

const TAB = 9;

/**
 * Format 1 exported whatever a photo's file held, also the zeros or noise that a power cut leaves.
 * No fault of storage turns a photo into text.
 */
export function isRuinedPhoto(bytes: Uint8Array, schemaVersion: number): boolean {
  return schemaVersion === 1 && bytes.subarray(0, 512).some((byte) => byte < TAB);
}
