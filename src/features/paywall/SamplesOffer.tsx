import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useClearSamples } from '@/parts/samples/useClearSamples';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

interface SamplesOfferProps {
  count: number;
  onCleared: () => void;
}

export function SamplesOffer({ count, onCleared }: SamplesOfferProps): ReactElement {
  const { clearSamples, busy } = useClearSamples();

  async function clear(): Promise<void> {
    if (await clearSamples()) onCleared();
  }

  return (
    <Card>
      <Text variant="detail">
        {t`Samples take up ${count} of those places. Clear the sample wardrobe to carry on for free. What you added yourself stays.`}
      </Text>
      <Button label={t`Clear samples`} busy={busy} onPress={clear} />
    </Card>
  );
}
