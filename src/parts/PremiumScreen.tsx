import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import type { PremiumFeature } from '@/domain/billing/limits';
import { useIsPremium } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

interface PremiumScreenProps {
  feature: PremiumFeature;
  title: string;
  /** What the screen would do for the user. */
  pitch: string;
  children: ReactElement;
}

/** Mounts a screen only for subscribers, so that a link to it reads and shows nothing locked. */
export function PremiumScreen({
  feature,
  title,
  pitch,
  children,
}: PremiumScreenProps): ReactElement {
  if (useIsPremium()) return children;
  return (
    <Screen title={title}>
      <EmptyState icon={Lock} title={t`Part of Premium`} message={pitch}>
        <Button label={t`Unlock`} onPress={() => requestUnlock(feature)} />
      </EmptyState>
    </Screen>
  );
}
