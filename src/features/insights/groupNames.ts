import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Facet } from '@/domain/insights/breakdown';
import type { ColorKey } from '@/domain/insights/shares';
import type { Use } from '@/domain/insights/spending';
import type { Item } from '@/domain/item/item';
import { colorLabel, optionLabel } from '@/text/fields';
import { kindLabel } from '@/text/kinds';
import { label } from '@/text/label';

const USE_NAMES: Readonly<Record<Use, MessageDescriptor>> = {
  'in-use': msg`In use`,
  idle: msg`Idle for 90+ days`,
  unworn: msg`Not worn yet`,
};

export function colorGroup(key: ColorKey): string {
  return key === 'none' ? t`No color` : colorLabel(key);
}

export function spendingGroup(use: Use): string {
  return label(USE_NAMES[use]);
}

/** The name of the group that holds this item. */
export function facetGroup(facet: Facet, item: Item | undefined): string {
  switch (facet) {
    case 'kind':
      return item?.kind ? kindLabel(item.kind) : t`No kind`;
    case 'brand':
      return item?.brand || t`No brand`;
    case 'source':
      return item?.source ? optionLabel('source', item.source) : t`No source`;
  }
}
