import { useEffect } from 'react';

import { itemRules } from '@/domain/item/input';
import { noteRule } from '@/domain/outfit/input';

const AFTER_LAUNCH_MS = 1200;

/** Modules run on first use, and the validator's is slow. This runs it before a tap needs it. */
export function useWarmRules(): void {
  useEffect(() => {
    const timer = setTimeout(() => [itemRules.name(''), noteRule('')], AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
}
