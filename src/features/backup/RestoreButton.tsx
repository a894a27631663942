import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { backupJob } from '@/parts/backup/backupJob';
import { Button } from '@/ui/Button';
import { useSignal } from '@/ui/signal';

import { useRestore } from './useRestore';

/** For someone who arrives from another device. */
export function RestoreButton(): ReactElement {
  const restore = useRestore();
  const isBusy = useSignal(backupJob.status).state === 'running';
  return <Button label={t`Restore a backup`} variant="quiet" disabled={isBusy} onPress={restore} />;
}
