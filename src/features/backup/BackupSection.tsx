import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { LAST_EXPORT, UNCONFIRMED_EXPORT } from '@/data/backup/reminder';
import { dayAt } from '@/domain/day';
import { backupJob } from '@/parts/backup/backupJob';
import { JobStatusView } from '@/parts/backup/JobStatusView';
import { useRunner } from '@/parts/backup/useJob';
import { useFormat } from '@/state/locale';
import { usePreference } from '@/state/preferences';
import { useToday } from '@/state/today';
import { useStore } from '@/state/useStore';
import { List, ListRow, Section } from '@/ui/Card';

import { askIfKept, sendBackup } from './sendBackup';
import { useRestore } from './useRestore';

function useLastExport(): string | undefined {
  const format = useFormat();
  const today = useToday();
  const instant = usePreference(LAST_EXPORT);
  if (instant === undefined) return undefined;
  if (instant === null) return t({ message: 'Never', context: 'last export' });
  return format.recentDay(dayAt(instant, today.timeZone), today.day);
}

/** Asks again about an export whose question went unanswered, as after a restart. */
function UnconfirmedExport(): ReactElement | null {
  const store = useStore();
  const format = useFormat();
  const { timeZone } = useToday();
  const madeAt = usePreference(UNCONFIRMED_EXPORT);
  const job = useRunner(backupJob);
  if (typeof madeAt !== 'number' || job.status.state !== 'idle') return null;
  const day = format.day(dayAt(madeAt, timeZone));
  const message = t`Do you have the backup file from ${day}?`;
  return (
    <JobStatusView job={{ ...job, status: { state: 'asking', ...askIfKept(store, message) } }} />
  );
}

export function BackupSection(): ReactElement {
  const store = useStore();
  const lastExport = useLastExport();
  const restore = useRestore();
  const job = useRunner(backupJob);
  const isBusy = job.status.state === 'running';

  return (
    <Section
      title={t`Backup`}
      footnote={t`Your wardrobe is only on this device, and is left out of iCloud and Google backups. The file is not encrypted: anyone who has it can see your photos.`}
    >
      <List>
        <ListRow title={t`Last export`} value={lastExport} icon={Clock} />
        <ListRow
          title={t`Export backup`}
          icon={Share}
          disabled={isBusy}
          onPress={() => job.run((steps) => sendBackup(store, steps))}
        />
        <ListRow title={t`Import backup`} icon={Download} disabled={isBusy} onPress={restore} />
      </List>
      <UnconfirmedExport />
    </Section>
  );
}
