import { t } from '@lingui/core/macro';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import type { Store } from '@/data/store';
import { LAST_TIDY, startTidy } from '@/data/tidy/commands';
import { hasUntidyItems } from '@/data/tidy/reads';
import { usePreference } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { continueTidy } from './tidyJob';
import { useUndoTidy } from './useTidy';

async function start(store: Store): Promise<void> {
  await startTidy(store);
  void continueTidy(store);
}

export function Start(): ReactElement | null {
  const { run, busy } = useCommand();
  const undo = useUndoTidy();
  const hasWork = useRead(['has-untidy-items'], hasUntidyItems);
  const lastTidy = usePreference(LAST_TIDY);
  if (hasWork === undefined || lastTidy === undefined) return null;
  return (
    <EmptyState
      icon={WandSparkles}
      title={hasWork ? t`Your clothes, without the floor` : t`Nothing to tidy`}
      message={
        hasWork
          ? t`Cuts out your photos and fills in a missing kind, color or pattern. You see every change first, and your original photos are kept.`
          : t`None of your own items lacks a cut-out, kind, color or pattern.`
      }
    >
      {hasWork && <Button label={t`Start tidying`} busy={busy} onPress={() => run(start)} />}
      {lastTidy && <Button label={t`Undo last tidy`} variant="quiet" onPress={undo} />}
    </EmptyState>
  );
}
