import { t } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function MissingItem(): ReactElement {
  return (
    <Screen title={t`Item`}>
      <EmptyState icon={SearchX} title={t`This item is not in your wardrobe`} />
    </Screen>
  );
}
