import { t } from '@lingui/core/macro';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { discardTidy } from '@/data/tidy/commands';
import type { TidyStatus } from '@/data/tidy/reads';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { useSignal } from '@/ui/signal';
import { Text } from '@/ui/Text';

import { continueTidy, tidyFailure } from './tidyJob';

export function Progress({ total, examined }: TidyStatus): ReactElement {
  const store = useStore();
  const { run, busy } = useCommand();
  const failure = useSignal(tidyFailure);
  return (
    <EmptyState
      icon={WandSparkles}
      title={failure === null ? t`Looking at your photos` : t`Tidying has stopped`}
      message={
        failure === null ? t`You can use the app meanwhile. Nothing changes yet.` : undefined
      }
    >
      <ProgressBar label={t`Photos looked at`} share={examined / total} />
      <Text variant="detail" tone="muted" center>
        {t`${examined} of ${total}`}
      </Text>
      {failure !== null && (
        <>
          <Notice error message={failure} />
          <Button label={t`Try again`} onPress={() => void continueTidy(store)} />
        </>
      )}
      <Button label={t`Cancel`} variant="quiet" busy={busy} onPress={() => run(discardTidy)} />
    </EmptyState>
  );
}
