import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item/item';
import type { OpenCollection } from '@/domain/outfit/collection';
import { TileGrid } from '@/parts/TileGrid';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH, space } from '@/ui/theme';

import { CollectionTile } from './CollectionTile';
import { KINDS } from './kinds';
import { useOpenCollections } from './useOpenCollections';

const SHOWN = 6;

const renderTile = (collection: OpenCollection) => (
  <CollectionTile collection={collection} note={label(KINDS[collection.kind].one)} />
);

/** For Item detail: the collections that have the item. */
export function ItemCollections({ item }: { item: Item }): ReactElement {
  const collections = useOpenCollections({ itemId: item.id }) ?? [];
  const [isOpen, setOpen] = useState(false);
  const count = collections.length;
  const title = collections.every(({ kind }) => kind === 'look')
    ? t`In your looks`
    : t`In your collections`;
  return (
    <>
      {count > 0 && (
        <Section
          title={title}
          action={
            count > SHOWN && (
              <Button label={t`See all ${count}`} variant="quiet" onPress={() => setOpen(true)} />
            )
          }
        >
          <View style={styles.tiles}>
            {collections.slice(0, SHOWN).map((collection) => (
              <View key={collection.id} style={styles.tile}>
                {renderTile(collection)}
              </View>
            ))}
          </View>
        </Section>
      )}
      {isOpen && (
        <Sheet title={title} scroll={false} onClose={() => setOpen(false)}>
          <TileGrid data={collections} renderTile={renderTile} maxWidth={MAX_WIDTH.reading} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs, rowGap: space.md },
  tile: { width: '33.33%', maxWidth: 170, paddingHorizontal: space.xs },
});
