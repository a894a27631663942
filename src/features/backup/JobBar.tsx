import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { backupJob } from '@/parts/backup/backupJob';
import { JobStatusView } from '@/parts/backup/JobStatusView';
import { useRunner } from '@/parts/backup/useJob';
import { IconButton } from '@/ui/Button';
import { MAX_WIDTH, space, themedStyles } from '@/ui/theme';

/** Keeps an export's or a restore's progress and result below the screens, which make room. */
export function JobBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const job = useRunner(backupJob);
  const isShown = job.status.state !== 'idle';
  const insetsAbove = useMemo(
    () => (isShown ? { ...insets, bottom: 0 } : insets),
    [insets, isShown],
  );
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={insetsAbove}>{children}</SafeAreaInsetsContext>
      {isShown && (
        <View role="region" aria-label={t`Backup status`} style={[styles.bar, safeArea]}>
          <View style={styles.column}>
            <JobStatusView job={job}>
              <IconButton label={t`Hide message`} icon={X} tone="muted" onPress={job.dismiss} />
            </JobStatusView>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: MAX_WIDTH.reading,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
