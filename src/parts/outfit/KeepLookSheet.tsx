import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createCollection } from '@/data/collections/commands';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { collectionName } from '@/text/collectionName';
import { toast } from '@/ui/toast';

import { NameSheet } from '../NameSheet';
import { Collage } from './Collage';

interface KeepLookSheetProps {
  items: readonly Item[];
  onClose: () => void;
}

export function KeepLookSheet({ items, onClose }: KeepLookSheetProps): ReactElement {
  const wearable = items.filter(isActive);
  return (
    <NameSheet
      title={t`Keep as a look`}
      confirmLabel={t({ message: 'Keep', context: 'save as a look' })}
      isOptional
      placeholder={collectionName({ name: '', items: wearable })}
      save={(store, name) =>
        createCollection(store, { kind: 'look', name, itemIds: idsOf(wearable) })
      }
      onSaved={(id) =>
        toast(t`Kept with your looks`, {
          action: {
            label: t({ message: 'View', context: 'verb' }),
            onPress: () => router.push(`/collections/${id}`),
          },
        })
      }
      onClose={onClose}
    >
      <Collage items={wearable} arrangement={{}} style={styles.collage} />
    </NameSheet>
  );
}

const styles = StyleSheet.create({ collage: { width: 200, alignSelf: 'center' } });
