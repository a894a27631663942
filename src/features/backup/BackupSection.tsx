import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { readContents } from '@/data/backup/contents';
import { LAST_EXPORT } from '@/data/backup/reminder';
import { dayAt } from '@/domain/day';
import { describeContents, importBackup, RESTORED } from '@/parts/backup/importBackup';
import { JobStatusView } from '@/parts/backup/JobStatusView';
import { useJob, type Steps } from '@/parts/backup/useJob';
import { useFormat } from '@/state/locale';
import { usePreference } from '@/state/preferences';
import { useToday } from '@/state/today';
import { useStore } from '@/state/useStore';
import { List, ListRow, Section } from '@/ui/Card';

import { sendBackup } from './sendBackup';

function useLastExport(): string | undefined {
  const format = useFormat();
  const today = useToday();
  const instant = usePreference(LAST_EXPORT);
  if (instant === undefined) return undefined;
  if (instant === null) return 'Never';
  return format.recentDay(dayAt(instant, today.timeZone), today.day);
}

export function BackupSection(): ReactElement {
  const store = useStore();
  const format = useFormat();
  const lastExport = useLastExport();
  const job = useJob();
  const busy = job.status.state === 'running';

  async function restore(steps: Steps): Promise<string | null> {
    const restored = await importBackup(steps, format, {
      async consequence() {
        const present = describeContents(await store.read(readContents), format);
        return present === null
          ? 'Your wardrobe is empty, so there is nothing to replace.'
          : `It will replace all that is here now: ${present}. This cannot be undone.`;
      },
      withStore: (work) => work(store),
    });
    return restored ? RESTORED : null;
  }

  return (
    <Section
      title="Backup"
      footnote="Your wardrobe is only on this device, and is left out of iCloud and Google backups. The file is not encrypted: anyone who has it can see your photos."
    >
      <List>
        <ListRow title="Last export" value={lastExport} icon={Clock} />
        <ListRow
          title="Export backup"
          icon={Share}
          aria-busy={busy}
          onPress={() => job.run((steps) => sendBackup(store, steps))}
        />
        <ListRow
          title="Import backup"
          icon={Download}
          aria-busy={busy}
          onPress={() => job.run(restore)}
        />
      </List>
      <JobStatusView job={job} />
    </Section>
  );
}
