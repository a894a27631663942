import { t } from '@lingui/core/macro';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { NewerSchemaError } from '@/data/migrations';
import { isDamage, isOutOfSpace } from '@/data/storageError';
import { describeFailure } from '@/domain/errors';
import { importBackup, RESTORED } from '@/parts/backup/importBackup';
import { JobStatusView } from '@/parts/backup/JobStatusView';
import { useJob, type Steps } from '@/parts/backup/useJob';
import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import { withNewStore } from './withNewStore';

const SET_ASIDE =
  'The data that would not open is set aside on this device with its photos, not deleted. The app will no longer show it.';

function causeOf(error: unknown): string {
  if (isDamage(error)) return 'The file that holds your wardrobe is damaged.';
  if (isOutOfSpace(error)) return 'Storage is full or failing. Free up some space and try again.';
  return describeFailure(error);
}

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown without a store. Nothing here changes the database that failed. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const format = useFormat();
  const job = useJob();
  const busy = job.status.state === 'running';
  // Any other failure may pass, so trying again comes first and starting over is not offered.
  const isLasting = isDamage(error) || error instanceof NewerSchemaError;

  async function restore(steps: Steps): Promise<null> {
    const target = { consequence: () => Promise.resolve(SET_ASIDE), withStore: withNewStore };
    if (await importBackup(steps, format, target)) {
      onRetry();
      toast(RESTORED);
    }
    return null;
  }

  async function startOver(): Promise<null> {
    const title = 'Start with an empty wardrobe?';
    if (
      await ask({
        title,
        message: SET_ASIDE,
        choices: [{ id: 'start-over', label: t`Start over`, destructive: true }],
      })
    ) {
      await withNewStore(() => Promise.resolve());
      onRetry();
    }
    return null;
  }

  return (
    <Screen title="Wardrobe Inventory" kind="alone">
      {job.status.state === 'idle' ? (
        <Notice error message={causeOf(error)} />
      ) : (
        <JobStatusView job={job} />
      )}
      <EmptyState
        icon={LifeBuoy}
        title="Your wardrobe could not be opened"
        message="Nothing has been deleted. If you have a backup, you can restore it here."
      >
        <Button
          label="Import backup"
          variant={isDamage(error) ? 'primary' : 'secondary'}
          disabled={busy}
          onPress={() => job.run(restore)}
        />
        <Button
          label="Try again"
          variant={isDamage(error) ? 'secondary' : 'primary'}
          disabled={busy}
          onPress={onRetry}
        />
        {isLasting && (
          <Button
            label="Begin with an empty wardrobe"
            variant="quiet"
            disabled={busy}
            onPress={() => job.run(startOver)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
