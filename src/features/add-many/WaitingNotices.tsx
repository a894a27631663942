import { plural, t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { pickNamedPhotos } from '@/device/photo/namedPhotos';
import type { Problem } from '@/domain/problems/problem';
import type { WaitingItem } from '@/domain/waiting/entry';
import { CopyingStatus } from '@/parts/photo/CopyingStatus';
import { useCommand } from '@/state/useCommand';
import { sentences } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { space } from '@/ui/theme';

import { IntakeFailures } from './IntakeStatus';
import { takeIn } from './photoIntake';

interface WaitingNoticesProps {
  entries: readonly WaitingItem[];
  failures: readonly Problem[];
  onStartLoop: () => void;
  onSelect: (entries: readonly WaitingItem[]) => void;
  /** Goes above the notices. */
  children: ReactNode;
}

/** What needs the user's attention, above the grid. */
export function WaitingNotices({
  entries,
  failures,
  onStartLoop,
  onSelect,
  children,
}: WaitingNoticesProps): ReactElement {
  const bare = entries.filter((entry) => entry.photoId === null);
  const repeats = entries.filter((entry) => entry.isRepeat);
  const namesFiles = bare.some((entry) => entry.fileName !== '');
  const command = useCommand();
  const openFiles = () =>
    command.run(async (store) => takeIn(store, (await pickNamedPhotos?.()) ?? []));
  const [bareCount, repeatCount] = [bare.length, repeats.length];
  const hint = pickNamedPhotos
    ? t`Open the files that your spreadsheet names, or go one by one.`
    : t`Choose the files that your spreadsheet names, or go one by one.`;
  return (
    <Column gap="sm" style={styles.notices}>
      {children}
      <IntakeFailures failures={failures} />
      {bare.length > 0 && (
        <Notice
          icon={Camera}
          message={sentences(
            plural(bareCount, {
              one: '# garment needs a photo.',
              other: '# garments need a photo.',
            }),
            namesFiles && hint,
          )}
        >
          {namesFiles && pickNamedPhotos && (
            <Button label={t`Open Files`} variant="quiet" busy={command.busy} onPress={openFiles} />
          )}
          <Button label={t`One by one`} variant="quiet" onPress={onStartLoop} />
        </Notice>
      )}
      {command.busy && <CopyingStatus many />}
      {repeats.length > 0 && (
        <Notice
          icon={Copy}
          message={plural(repeatCount, {
            one: '# photo was already added.',
            other: '# photos were already added.',
          })}
        >
          <Button label={t`Select duplicates`} variant="quiet" onPress={() => onSelect(repeats)} />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: space.sm } });
