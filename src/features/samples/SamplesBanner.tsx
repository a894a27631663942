import type { ReactElement } from 'react';

import { clearSamples } from '@/data/samples/commands';
import { readSampleCounts } from '@/data/samples/reads';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { toast } from '@/ui/toast';

export function SamplesBanner(): ReactElement | null {
  const counts = useRead(['sample-counts'], readSampleCounts);
  const { run, busy } = useCommand();
  if (!counts?.items) return null;

  async function clear(): Promise<void> {
    const { ok } = await run(clearSamples);
    if (ok) toast('Samples cleared. Anything you added is still here.');
  }

  return (
    <Notice message="Showing samples">
      <Button variant="quiet" label="Clear samples" busy={busy} onPress={clear} />
    </Notice>
  );
}
