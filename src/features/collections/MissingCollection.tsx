import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** Stands in for a collection that is still being read, or is gone. */
export function MissingCollection({ isGone }: { isGone: boolean }): ReactElement {
  return (
    <Screen title={t`Collections`}>
      {isGone && (
        <EmptyState icon={SearchX} title={t`This one has been deleted`}>
          <Button label={t`See the others`} onPress={() => router.dismissTo('/collections')} />
        </EmptyState>
      )}
    </Screen>
  );
}
