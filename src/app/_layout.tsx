import { t } from '@lingui/core/macro';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import type { Store } from '@/data/store';
import { WaitingIntake } from '@/features/add-many/WaitingIntake';
import { JobBar } from '@/features/backup/JobBar';
import { ResumeDraft } from '@/features/item-form/ResumeDraft';
import { Onboarding } from '@/features/onboarding/Onboarding';
import { AutomaticCutOuts } from '@/features/recognition/AutomaticCutOuts';
import { DescriptorIndexer } from '@/features/recognition/DescriptorIndexer';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { AppFrame } from '@/features/shell/AppFrame';
import { OpenElsewhere } from '@/features/shell/OpenElsewhere';
import { PausedBehind } from '@/features/shell/PausedBehind';
import { ScreenScope } from '@/features/shell/ScreenScope';
import { TidyResumer } from '@/features/tidy/TidyResumer';
import { finishOnboarding, openSession, session, type Session } from '@/state/session';
import { useGatedStore } from '@/state/storeGate';
import { StoreContext } from '@/state/useStore';
import { LayerHost } from '@/ui/layer/LayerHost';
import { useSignal } from '@/ui/signal';

export { ErrorScreen as ErrorBoundary } from '@/features/recovery/ErrorScreen';

/** A screen opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

/** Each tab has a scope of its own, and the others hold nothing of a wardrobe. */
const UNSCOPED = ['(tabs)', 'settings', 'privacy', 'terms'];

function Screens({ store }: { store: Store }): ReactElement {
  return (
    <StoreContext value={useGatedStore(store)}>
      <JobBar>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <PausedBehind>
              <LayerHost>
                {UNSCOPED.includes(route.name) ? (
                  children
                ) : (
                  <ScreenScope kind="pushed" title={t`Please wait`}>
                    {children}
                  </ScreenScope>
                )}
              </LayerHost>
            </PausedBehind>
          )}
        >
          <Stack.Screen name="(tabs)" />
          {/* A swipe there steps to another item, so on iOS only the edge goes back. */}
          <Stack.Screen name="item/[id]/index" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
        </Stack>
      </JobBar>
      <ResumeDraft />
      <WaitingIntake />
      <AutomaticCutOuts />
      <DescriptorIndexer />
      <TidyResumer />
    </StoreContext>
  );
}

function screensFor(current: Session): ReactElement | null {
  switch (current.state) {
    case 'opening':
      return null;
    case 'open-elsewhere':
      return <OpenElsewhere />;
    case 'failed':
      return <RecoveryScreen error={current.error} onRetry={() => void openSession()} />;
    case 'ready':
      if (!current.onboarded) return <Onboarding onStart={() => finishOnboarding(current.store)} />;
      return <Screens store={current.store} />;
  }
}

export default function RootLayout(): ReactElement {
  return <AppFrame>{screensFor(useSignal(session))}</AppFrame>;
}
