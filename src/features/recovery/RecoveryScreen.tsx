import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { NewerSchemaError } from '@/data/migrations';
import type { Salvage } from '@/data/salvage/salvage';
import { isDamage, isOutOfSpace } from '@/data/storageError';
import { importBackup } from '@/parts/backup/importBackup';
import { JobStatusView } from '@/parts/backup/JobStatusView';
import { useJob, type Steps } from '@/parts/backup/useJob';
import { continueWith, findSalvage, withNewStore } from '@/state/recovery';
import { useFormat } from '@/state/locale';
import { describeFailure } from '@/text/failures';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import { describeSalvage } from './describeSalvage';

function settingAside(isNewer: boolean): string {
  return isNewer
    ? t`Updating the app would open your wardrobe with nothing lost. If you go on instead, it is set aside, and no version of the app will show it again.`
    : t`The data that would not open is set aside on this device with its photos, not deleted. The app will no longer show it.`;
}

function causeOf(error: unknown): string {
  if (isDamage(error)) return t`The file that holds your wardrobe is damaged.`;
  if (isOutOfSpace(error)) return t`Storage is full or failing. Free up some space and try again.`;
  return describeFailure(error);
}

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown without a store. Nothing here changes the database that failed. */
export function RecoveryScreen({ error: failure, onRetry }: RecoveryScreenProps): ReactElement {
  const format = useFormat();
  const job = useJob();
  const salvaging = useQuery({
    queryKey: ['salvage'],
    queryFn: findSalvage,
    enabled: isDamage(failure),
    throwOnError: false,
    gcTime: 0,
  });
  const found = salvaging.data;
  const error = salvaging.error instanceof NewerSchemaError ? salvaging.error : failure;
  const isNewer = error instanceof NewerSchemaError;
  const busy = job.status.state === 'running' || salvaging.isLoading;
  const consequence = settingAside(isNewer);

  async function keep(salvaged: Salvage, steps: Steps): Promise<null> {
    steps.begin(t`Recovering`);
    await continueWith(salvaged);
    onRetry();
    return null;
  }

  async function restore(steps: Steps): Promise<null> {
    const target = { consequence: () => Promise.resolve(consequence), withStore: withNewStore };
    if (await importBackup(steps, format, target)) {
      onRetry();
      toast(t`Backup restored`);
    }
    return null;
  }

  async function startOver(): Promise<null> {
    const title = t`Start with an empty wardrobe?`;
    if (
      await ask({
        title,
        message: consequence,
        choices: [{ id: 'start-over', label: t`Start over`, destructive: true }],
      })
    ) {
      await withNewStore(() => Promise.resolve());
      onRetry();
    }
    return null;
  }

  function explanation(): { title: string; message: string } {
    if (isNewer) {
      const message = t`Your wardrobe is safe, and opens as soon as the app is up to date.`;
      return { title: t`Update the app`, message };
    }
    if (found) return { title: t`What could be saved`, message: describeSalvage(found, format) };
    const title = t`Your wardrobe could not be opened`;
    if (salvaging.isLoading) return { title, message: t`Looking for all that can still be read…` };
    const message = t`Nothing has been deleted. If you have a backup, you can restore it here.`;
    return { title, message };
  }

  return (
    <Screen title={t`Wardrobe Inventory`} kind="alone">
      {job.status.state === 'idle' ? (
        <Notice error message={causeOf(error)} />
      ) : (
        <JobStatusView job={job} />
      )}
      <EmptyState icon={LifeBuoy} {...explanation()}>
        {found ? (
          <Button
            label={t`Keep what was recovered`}
            disabled={busy}
            onPress={() => job.run((steps) => keep(found, steps))}
          />
        ) : (
          <Button label={t`Try again`} disabled={busy} onPress={onRetry} />
        )}
        <Button
          label={t`Import backup`}
          variant={isNewer ? 'quiet' : 'secondary'}
          disabled={busy}
          onPress={() => job.run(restore)}
        />
        {/* Any other failure may pass, so starting over is not offered for it. */}
        {(isNewer || isDamage(error)) && (
          <Button
            label={t`Begin with an empty wardrobe`}
            variant="quiet"
            disabled={busy}
            onPress={() => job.run(startOver)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
