import { useState } from 'react';

const readScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** How much larger than normal the user has set text. */
export function useTextScale(): number {
  return useState(readScale)[0];
}
