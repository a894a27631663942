import { useEffect } from 'react';

import { readNextToExamine } from '@/data/tidy/reads';
import { useStore } from '@/state/useStore';

import { continueTidy } from './tidyJob';

/** Long enough to stay out of the way of a launch. */
const QUIET_MS = 2000;

/** Takes up a tidy that the last run of the app left unfinished. */
export function TidyResumer(): null {
  const store = useStore();
  useEffect(() => {
    const unfinished = store
      .read(readNextToExamine)
      // A database that fails here fails for the screens too, which say so.
      .catch(() => null);
    const timer = setTimeout(
      () => void unfinished.then((next) => next && continueTidy(store)),
      QUIET_MS,
    );
    return () => clearTimeout(timer);
  }, [store]);
  return null;
}
