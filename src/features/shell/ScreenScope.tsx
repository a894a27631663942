import { t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRestoring } from '@/parts/backup/backupJob';
import { useWardrobeKey } from '@/state/reset';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useSignal } from '@/ui/signal';

interface ScreenScopeProps {
  kind: 'tab' | 'pushed';
  /** Shown in place of the screen's own during a restore. */
  title: string;
  children: ReactNode;
}

/**
 * Ties a screen to one wardrobe: all that it holds is forgotten when that one goes. During a
 * restore it steps aside, and is as it was if the restore is canceled.
 */
export function ScreenScope({ kind, title, children }: ScreenScopeProps): ReactElement {
  const isAside = useSignal(isRestoring);
  return (
    <>
      <View key={useWardrobeKey()} style={isAside ? styles.aside : styles.fill}>
        {children}
      </View>
      {isAside && (
        <Screen kind={kind} title={title}>
          <EmptyState
            icon={ArchiveRestore}
            title={t`Restoring your backup`}
            message={t`Keep the app open. Nothing is replaced until the very end.`}
          />
        </Screen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, aside: { display: 'none' } });
