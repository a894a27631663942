import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActive, type Item } from '@/domain/item';
import { capitalize } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { space } from '@/ui/theme';

import { CollectionTile } from './CollectionTile';
import { KINDS } from './kinds';
import { useOpenCollections } from './useOpenCollections';

/** For Item detail: a way to dress around the item, and the collections that have it. */
export function ItemCollections({ item }: { item: Item }): ReactElement {
  const collections = useOpenCollections({ itemId: item.id }) ?? [];
  return (
    <>
      {isActive(item) && (
        <Button
          label="Style this"
          icon={Sparkles}
          variant="secondary"
          onPress={() => router.dismissTo({ pathname: '/log', params: { style: item.id } })}
        />
      )}
      {collections.length > 0 && (
        <Section
          title={
            collections.every(({ kind }) => kind === 'look')
              ? 'In your looks'
              : 'In your collections'
          }
        >
          <View style={styles.tiles}>
            {collections.map((collection) => (
              <View key={collection.id} style={styles.tile}>
                <CollectionTile
                  collection={collection}
                  note={capitalize(KINDS[collection.kind].one)}
                />
              </View>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, rowGap: space.md },
  tile: { width: '33.33%', maxWidth: 170, paddingHorizontal: space.xs },
});
