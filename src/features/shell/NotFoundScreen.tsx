import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen kind="alone" title={t`Not found`}>
      <EmptyState icon={Compass} title={t`There is nothing at this address`}>
        <Button label={t`Go to Wardrobe`} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
