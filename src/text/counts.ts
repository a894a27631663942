import { plural } from '@lingui/core/macro';

// For a count that stands alone. A sentence holds its own plural, since its grammar depends on it.

export function itemCount(count: number): string {
  return plural(count, { one: '# item', other: '# items' });
}

export function pieceCount(count: number): string {
  return plural(count, { one: '# piece', other: '# pieces' });
}

export function wearCount(count: number): string {
  return plural(count, { one: '# wear', other: '# wears' });
}

export function outfitCount(count: number): string {
  return plural(count, { one: '# outfit', other: '# outfits' });
}

export function dayCount(count: number): string {
  return plural(count, { one: '# day', other: '# days' });
}
