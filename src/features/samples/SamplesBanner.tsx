import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { hasSamples } from '@/data/samples/reads';
import { useClearSamples } from '@/parts/samples/useClearSamples';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { toast } from '@/ui/toast';

export function SamplesBanner(): ReactElement | null {
  const isShown = useRead(['has-samples'], hasSamples, { areas: ['wardrobe', 'wishes'] });
  const { clearSamples, busy } = useClearSamples();
  if (!isShown) return null;

  async function clear(): Promise<void> {
    if (await clearSamples()) toast(t`Samples cleared`);
  }

  return (
    <Notice message={t`Showing samples`}>
      <Button variant="quiet" label={t`Clear samples`} busy={busy} onPress={clear} />
    </Notice>
  );
}
