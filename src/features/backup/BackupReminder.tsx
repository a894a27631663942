import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { dismissReminder, isReminderDue } from '@/data/backup/reminder';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { Button, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function BackupReminder(): ReactElement | null {
  const { run } = useCommand();
  const isDue = useRead(['backup-reminder'], isReminderDue, {
    areas: ['wardrobe', 'collections', 'settings'],
  });
  if (!isDue) return null;
  return (
    <Notice message={t`Time for a backup.`}>
      <Button label={t`Back up`} variant="quiet" onPress={() => router.push('/settings')} />
      <IconButton
        label={t`Hide reminder`}
        icon={X}
        tone="muted"
        onPress={() => run(dismissReminder)}
      />
    </Notice>
  );
}
