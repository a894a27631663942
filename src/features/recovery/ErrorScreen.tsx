import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { describeFailure } from '@/domain/errors';
import { queryClient } from '@/state/queryClient';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

interface ErrorScreenProps {
  error: Error;
  retry: () => Promise<void>;
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  function tryAgain(): Promise<void> {
    // A read that failed would throw again from the cache.
    queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    return retry();
  }

  async function goHome(): Promise<void> {
    router.dismissTo('/');
    await tryAgain();
  }

  return (
    <Screen title="Wardrobe Inventory" kind="alone">
      <Notice error message={describeFailure(error)} />
      <EmptyState
        icon={Unplug}
        title="This screen ran into a problem"
        message="Everything you have saved is still here."
      >
        <Button label="Try again" onPress={tryAgain} />
        <Button label="Back to Wardrobe" variant="secondary" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
