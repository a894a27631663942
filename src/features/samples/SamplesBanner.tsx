import type { ReactElement } from 'react';

import { hasSamples } from '@/data/samples/reads';
import { useClearSamples } from '@/parts/samples/useClearSamples';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { toast } from '@/ui/toast';

export function SamplesBanner(): ReactElement | null {
  const isShown = useRead(['has-samples'], hasSamples);
  const { clearSamples, busy } = useClearSamples();
  if (!isShown) return null;

  async function clear(): Promise<void> {
    if (await clearSamples()) toast('Samples cleared');
  }

  return (
    <Notice message="Showing samples">
      <Button variant="quiet" label="Clear samples" busy={busy} onPress={clear} />
    </Notice>
  );
}
