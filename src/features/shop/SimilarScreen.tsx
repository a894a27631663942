import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { usePhotoChoice } from '@/parts/photo/usePhotoChoice';
import { useCurrency } from '@/state/preferences';
import { useDescribedItems, useRecognition } from '@/state/useRecognition';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useColors } from '@/ui/theme';

import { Find } from './Find';
import { useOwnLog } from './useOwnLog';

export function SimilarScreen(): ReactElement {
  const colors = useColors();
  const { photo, isPreparing, error, pick } = usePhotoChoice();
  const recognition = useRecognition(photo);
  const currency = useCurrency();
  // Both are read while the user is still taking the photo.
  useDescribedItems();
  const log = useOwnLog();
  const onPicked = ([picked]: PickedPhoto[]): void => picked && pick(picked);
  const problem = error !== undefined && <Notice error message={error} />;

  if (photo && !isPreparing && !problem && recognition !== undefined && currency && log) {
    return (
      <Find {...{ photo, recognition, currency, log }}>
        <Section title={t`Check another`}>
          <PhotoSourceButtons onPicked={onPicked} />
        </Section>
      </Find>
    );
  }
  return (
    <Screen
      title={t`Do I already own this?`}
      footer={<PhotoSourceButtons main="camera" onPicked={onPicked} />}
    >
      {problem}
      {isPreparing || (photo && !problem) ? (
        <Column grow justify="center">
          <ActivityIndicator
            aria-label={t`Comparing the photo`}
            size="large"
            color={colors.accent}
          />
        </Column>
      ) : (
        <EmptyState
          icon={ScanSearch}
          title={t`Check before you buy`}
          message={t`Photograph one garment, flat or on its hanger, to see what you own like it and what it would go with. The photo is saved only if you ask.`}
        >
          <Button
            label={t`Wishlist`}
            variant="quiet"
            icon={ShoppingBag}
            onPress={() => router.dismissTo('/wishlist')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
