import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen kind="alone" title="Not found">
      <EmptyState icon={Compass} title="There is nothing at this address">
        <Button label="Go to Wardrobe" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
