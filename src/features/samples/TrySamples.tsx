import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { addSamples } from '@/data/samples/commands';
import { openSamplePhotos } from '@/data/samples/photos';
import { readBundledFile } from '@/device/files/bundledFile';
import { useCurrency } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';

import archive from '../../../assets/samples.zip';

const translate = (text: string): string => text && i18n.t(text);

export function TrySamples(): ReactElement | null {
  const currency = useCurrency();
  const { run, busy } = useCommand();
  if (currency === undefined) return null;

  const add = (): Promise<unknown> =>
    run(async (store) =>
      addSamples(store, currency, openSamplePhotos(await readBundledFile(archive)), translate),
    );
  return <Button variant="quiet" label={t`Try a sample wardrobe`} busy={busy} onPress={add} />;
}
