import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createCollection } from '@/data/collections/commands';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { toast } from '@/ui/toast';

import { Collage } from './Collage';
import { NameSheet } from './NameSheet';

interface KeepLookSheetProps {
  items: readonly Item[];
  onClose: () => void;
}

export function KeepLookSheet({ items, onClose }: KeepLookSheetProps): ReactElement {
  const wearable = items.filter(isActive);
  return (
    <NameSheet
      title="Keep as a look"
      confirmLabel="Keep"
      placeholder="Office Monday"
      save={(store, name) =>
        createCollection(store, { kind: 'look', name, itemIds: idsOf(wearable) })
      }
      onSaved={(id) =>
        toast('Kept with your looks', {
          action: { label: 'View', onPress: () => router.push(`/collections/${id}`) },
        })
      }
      onClose={onClose}
    >
      <Collage items={wearable} style={styles.collage} />
    </NameSheet>
  );
}

const styles = StyleSheet.create({ collage: { width: 120, alignSelf: 'center' } });
