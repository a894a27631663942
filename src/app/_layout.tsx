import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { ResumeDraft } from '@/features/item-form/ResumeDraft';
import { Onboarding } from '@/features/onboarding/Onboarding';
import { DescriptorIndexer } from '@/features/recognition/DescriptorIndexer';
import { RecoveryScreen } from '@/features/recovery/RecoveryScreen';
import { AppFrame } from '@/features/shell/AppFrame';
import { OpenElsewhere } from '@/features/shell/OpenElsewhere';
import { WaitingIntake } from '@/features/waiting/WaitingIntake';
import { finishOnboarding, openSession, session, type Session } from '@/state/session';
import { StoreContext } from '@/state/useStore';
import { LayerHost } from '@/ui/layer/LayerHost';
import { useSignal } from '@/ui/signal';

export { ErrorScreen as ErrorBoundary } from '@/features/recovery/ErrorScreen';

/** A screen opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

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
      return (
        <StoreContext value={current.store}>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <LayerHost>{children}</LayerHost>}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={{ presentation: 'modal' }} />
          </Stack>
          <ResumeDraft />
          <WaitingIntake />
          <DescriptorIndexer />
        </StoreContext>
      );
  }
}

export default function RootLayout(): ReactElement {
  return <AppFrame>{screensFor(useSignal(session))}</AppFrame>;
}
