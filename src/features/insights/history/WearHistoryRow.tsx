import { msg, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { useIsPremium } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { label } from '@/text/label';
import { List, ListRow } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

export const HISTORY_PITCH = msg`Every day worn, the falling cost, and what it goes with.`;

/** For Item detail, once the item has a logged wear. */
export function WearHistoryRow({ item }: { item: Item }): ReactElement | null {
  const isPremium = useIsPremium();
  if (item.loggedWears === 0) return null;

  async function open(): Promise<void> {
    if (isPremium || (await requestUnlock('wear-history'))) {
      router.navigate(`/insights/days/${item.id}`);
    }
  }

  return (
    <List>
      <ListRow
        title={t`Wear history`}
        icon={History}
        onPress={open}
        {...(!isPremium && {
          label: t`Wear history, locked`,
          detail: label(HISTORY_PITCH),
          trailing: <Icon icon={Lock} tone="muted" size={18} />,
        })}
      />
    </List>
  );
}
