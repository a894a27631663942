import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, type ReactElement } from 'react';

import { queryClient } from '@/state/queryClient';
import { session, type Session } from '@/state/session';
import { describeFailure } from '@/text/failures';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useSignal } from '@/ui/signal';

interface ErrorScreenProps {
  error: Error;
  retry: () => Promise<void>;
}

/** Yielding twice for one failure would loop, if the recovery screen were what threw. */
const yieldedTo = new WeakSet<Session>();

function clearAndRetry(retry: ErrorScreenProps['retry']): Promise<void> {
  // A read that failed would throw again from the cache.
  queryClient.removeQueries({ predicate: ({ state }) => state.status === 'error' });
  return retry();
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactElement {
  const current = useSignal(session);
  // A read that meets a damaged database throws here first, but the recovery screen is its place.
  useEffect(() => {
    if (current.state !== 'failed' || yieldedTo.has(current)) return;
    yieldedTo.add(current);
    void clearAndRetry(retry);
  }, [current, retry]);

  function goHome(): Promise<void> {
    router.dismissTo('/');
    return clearAndRetry(retry);
  }

  return (
    <Screen title={t`Wardrobe Inventory`} kind="alone">
      <EmptyState
        icon={Unplug}
        title={t`This screen ran into a problem`}
        message={t`Everything you have saved is still here.`}
      >
        <Button label={t`Try again`} onPress={() => clearAndRetry(retry)} />
        <Button label={t`Back to Wardrobe`} variant="secondary" onPress={goHome} />
      </EmptyState>
      <Notice error message={describeFailure(error)} />
    </Screen>
  );
}
