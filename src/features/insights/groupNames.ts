import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { ColorKey } from '@/domain/insights/shares';
import type { Use } from '@/domain/insights/spending';
import { colorLabel } from '@/text/fields';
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
