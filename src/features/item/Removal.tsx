import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { setSalePrices } from '@/data/items/standing';
import type { ArchiveReason } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { SaleSheet } from '@/parts/availability/SaleSheet';
import { ARCHIVE_ICONS } from '@/parts/item/ArchiveSheet';
import { useFormat } from '@/state/locale';
import { useCommand } from '@/state/useCommand';
import { List, ListRow } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

function removalText(reason: ArchiveReason, day: string): string {
  switch (reason) {
    case 'donated':
      return t`Removed from wardrobe: donated on ${day}`;
    case 'sold':
      return t`Removed from wardrobe: sold on ${day}`;
    case 'discarded':
      return t`Removed from wardrobe: discarded on ${day}`;
  }
}

function SalePrice({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const command = useCommand();
  const [isEditing, setEditing] = useState(false);
  const { sale } = item;
  return (
    <>
      <List>
        <ListRow
          title={sale ? t`Sale price` : t`Add sale price`}
          value={sale ? format.money(sale.cents, sale.currency) : undefined}
          onPress={() => setEditing(true)}
        />
      </List>
      {isEditing && (
        <SaleSheet
          items={[item]}
          confirmLabel={t`Done`}
          save={async (sales) => (await command.run((store) => setSalePrices(store, sales))).ok}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

/** How and when an archived item left. */
export function Removal({ item }: { item: Item }): ReactElement | null {
  const format = useFormat();
  const { archiveReason: reason, archivedOn } = item;
  if (reason === null) return null;
  return (
    <>
      {archivedOn && (
        <Notice
          icon={ARCHIVE_ICONS[reason]}
          message={removalText(reason, format.day(archivedOn))}
        />
      )}
      {reason === 'sold' && <SalePrice item={item} />}
    </>
  );
}
