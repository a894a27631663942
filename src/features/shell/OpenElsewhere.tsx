import { t } from '@lingui/core/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function OpenElsewhere(): ReactElement {
  return (
    <Screen kind="alone" title={t`Wardrobe`}>
      <EmptyState
        icon={AppWindow}
        title={t`Already open in another tab`}
        message={t`Your wardrobe works in one tab at a time. Close the other one and it opens here by itself.`}
      />
    </Screen>
  );
}
