import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { setPreference } from '@/data/preferences';
import { isTidyOffered, TIDY_OFFERED } from '@/data/tidy/reads';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useSignal } from '@/ui/signal';

import { tidyFailure } from './tidyJob';
import { useTidyStatus } from './useTidy';

const open = (): void => router.push('/tidy');

/** The offer, and then the way back to a tidy under way. */
export function TidyBanner(): ReactElement | null {
  const { run } = useCommand();
  const { total, examined } = useTidyStatus() ?? { total: 0, examined: 0 };
  const hasStopped = useSignal(tidyFailure) !== null;
  const isOffered = useRead(['tidy-offered'], isTidyOffered, { areas: ['wardrobe', 'settings'] });
  if (examined < total) {
    return (
      <Notice message={hasStopped ? t`Tidying has stopped.` : t`Tidying: ${examined} of ${total}`}>
        <Button label={t`Show progress`} variant="quiet" onPress={open} />
      </Notice>
    );
  }
  if (total > 0) {
    return (
      <Notice message={t`Your tidy is ready.`}>
        <Button label={t`See changes`} variant="quiet" onPress={open} />
      </Notice>
    );
  }
  if (!isOffered) return null;
  return (
    <Notice message={t`Cut out your older photos?`}>
      <Button label={t`Tidy my closet`} variant="quiet" onPress={open} />
      <IconButton
        label={t`Hide offer`}
        icon={X}
        tone="muted"
        onPress={() => run((store) => setPreference(store, TIDY_OFFERED, false))}
      />
    </Notice>
  );
}
