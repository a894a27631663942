import { t } from '@lingui/core/macro';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { usePhotoChoice } from '@/parts/photo/usePhotoChoice';
import { useDescribedItems, useRecognition } from '@/state/useRecognition';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useColors } from '@/ui/theme';

import { Matches } from './Matches';

export function SimilarScreen(): ReactElement {
  const colors = useColors();
  const { photo, isPreparing, error, pick } = usePhotoChoice();
  const recognition = useRecognition(photo);
  // Read while the user is still taking the photo.
  useDescribedItems();
  const isBusy = isPreparing || (photo !== null && recognition === undefined);
  const problem =
    error ??
    (recognition === null
      ? t`The photo could not be compared. Try it again, or restart the app.`
      : undefined);

  return (
    <Screen
      title={t`Do I already own this?`}
      footer={<PhotoSourceButtons onPicked={([picked]) => picked && pick(picked)} />}
    >
      {problem !== undefined && !isBusy && <Notice error message={problem} />}
      {isBusy ? (
        <Column grow justify="center">
          <ActivityIndicator
            aria-label={t`Comparing the photo`}
            size="large"
            color={colors.accent}
          />
        </Column>
      ) : photo && recognition ? (
        <Matches photo={photo} descriptor={recognition.descriptor} />
      ) : (
        <EmptyState
          icon={ScanSearch}
          title={t`Check before you buy`}
          message={t`Photograph one garment, flat or on its hanger, to see the five closest things you own. The photo is not saved.`}
        />
      )}
    </Screen>
  );
}
