import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { Sales } from '@/data/items/standing';
import type { Pile } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { useArchiving } from '@/state/useArchiving';
import { Button } from '@/ui/Button';

import { SaleSheet } from './SaleSheet';

interface GoneButtonProps {
  pile: Pile;
  items: readonly Item[];
  onGone?: () => void;
}

/** Archives items from a pile, once they have really gone. */
export function GoneButton({ pile, items, onGone }: GoneButtonProps): ReactElement {
  const { archive } = useArchiving();
  const [isPricing, setPricing] = useState(false);
  const isOne = items.length === 1;

  async function letGo(sales?: Sales): Promise<boolean> {
    const isGone = await archive(items, pile === 'to-sell' ? 'sold' : 'donated', sales);
    if (isGone) onGone?.();
    return isGone;
  }

  if (pile === 'to-donate') {
    return (
      <Button
        label={isOne ? t`It’s donated` : t`All donated`}
        variant="quiet"
        onPress={() => letGo()}
      />
    );
  }
  return (
    <>
      <Button
        label={isOne ? t`It’s sold` : t`All sold`}
        variant="quiet"
        onPress={() => setPricing(true)}
      />
      {isPricing && (
        <SaleSheet
          items={items}
          confirmLabel={t`Mark as sold`}
          save={letGo}
          onClose={() => setPricing(false)}
        />
      )}
    </>
  );
}
