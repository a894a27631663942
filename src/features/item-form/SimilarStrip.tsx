import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { Descriptor } from '@/domain/recognition/descriptor';
import { SimilarItems } from '@/parts/item/SimilarItems';
import { useSimilarItems } from '@/state/useRecognition';
import { FieldFrame } from '@/ui/Field';

/** Nobody asked for these, so a closest item that is nothing alike stays out. */
const LEAST_SIMILARITY = 0.4;

export function SimilarStrip({ descriptor }: { descriptor: Descriptor }): ReactElement | null {
  const items = useSimilarItems(descriptor, LEAST_SIMILARITY);
  if (!items?.length) return null;
  return (
    <FieldFrame label={t`Similar in your wardrobe`}>
      <SimilarItems items={items} />
    </FieldFrame>
  );
}
