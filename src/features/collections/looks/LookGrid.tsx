import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenCollection } from '@/domain/outfit/collection';
import { TileGrid } from '@/parts/TileGrid';
import { useTags } from '@/state/wardrobe';
import { Chip, ChipStrip } from '@/ui/Chip';
import { space } from '@/ui/theme';

import { CollectionTile } from '../CollectionTile';

interface LookGridProps {
  looks: readonly OpenCollection[];
  empty: ReactElement;
}

const renderTile = (look: OpenCollection) => <CollectionTile collection={look} />;

/** Looks, large enough to tell apart, and narrowed by one tag at a time. */
export function LookGrid({ looks, empty }: LookGridProps): ReactElement {
  const inUse = new Set(looks.flatMap(({ tagIds }) => tagIds));
  const tags = useTags()?.filter(({ id }) => inUse.has(id)) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const tagId = tags.find(({ id }) => id === chosenId)?.id;
  return (
    <>
      {tags.length > 0 && (
        <View style={styles.tags}>
          <ChipStrip>
            {tags.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={TagIcon}
                selected={id === tagId}
                onPress={() => setChosenId(id === tagId ? undefined : id)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      <TileGrid
        data={looks.filter(({ tagIds }) => tagId === undefined || tagIds.includes(tagId))}
        renderTile={renderTile}
        viewKey={tagId}
        roomy
        empty={empty}
      />
    </>
  );
}

const styles = StyleSheet.create({ tags: { paddingHorizontal: space.lg } });
