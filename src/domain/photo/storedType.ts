/** Each format's extension, and what its files start with. */
const STORED_TYPES = [
  { mime: 'image/jpeg', extension: 'jpg', start: /^\xff\xd8\xff/ },
  { mime: 'image/webp', extension: 'webp', start: /^RIFF[^]{4}WEBP/ },
  { mime: 'image/png', extension: 'png', start: /^\x89PNG/ },
] as const;

export const JPEG = STORED_TYPES[0];

/** Photos are JPEG. Cut-outs are WebP, or PNG from a browser that writes no WebP. */
export function storedType(bytes: Uint8Array): (typeof STORED_TYPES)[number] | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return STORED_TYPES.find(({ start }) => start.test(head));
}
