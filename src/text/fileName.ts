import { t } from '@lingui/core/macro';

import { readNumberedName, UNNAMED_FILE, UNNAMED_PHOTO } from '@/domain/standInName';

/** A picked file's own name as it is, or its stand-in in the user's language. */
export function shownFileName(name: string): string {
  if (name === UNNAMED_PHOTO) return t`Photo`;
  if (name === UNNAMED_FILE) return t`The file`;
  const numbered = readNumberedName(name);
  if (numbered === null) return name;
  const { kind, number } = numbered;
  return kind === 'Photo' ? t`Photo ${number}` : t`File ${number}`;
}
