import type { ReactElement } from 'react';

import { useCurrency } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';

export function TrySamples(): ReactElement | null {
  const currency = useCurrency();
  const { run, busy } = useCommand();
  if (currency === undefined) return null;

  const add = (): Promise<unknown> =>
    run(async (store) => (await import('./addBundledSamples')).addBundledSamples(store, currency));
  return <Button variant="quiet" label="Try a sample wardrobe" busy={busy} onPress={add} />;
}
