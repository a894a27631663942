import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isActive } from '@/domain/item/item';
import { Collage } from '@/parts/outfit/Collage';
import { ItemList } from '@/parts/outfit/ItemList';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { ArchivedPieces } from './ArchivedPieces';
import { ByCategory } from './ByCategory';
import { ChooseItemsButton } from './ChooseItemsButton';
import { CollectionActions } from './CollectionActions';
import { KINDS, summarize } from './kinds';
import { LookScreen } from './looks/LookScreen';
import { MissingCollection } from './MissingCollection';
import { TripScreen } from './trips/TripScreen';
import { useOpenCollections } from './useOpenCollections';

export function CollectionScreen({ id }: { id: string }): ReactElement {
  const found = useOpenCollections({ id });
  const collection = found?.[0];
  if (collection === undefined) return <MissingCollection isGone={found !== undefined} />;
  if (collection.kind === 'look') return <LookScreen look={collection} />;
  if (collection.kind === 'packing') return <TripScreen list={collection} />;

  const { kind, name, items } = collection;
  const active = items.filter(isActive);
  return (
    <Screen
      title={name}
      subtitle={`${label(KINDS[kind].one)} · ${summarize(collection)}`}
      actions={<CollectionActions collection={collection} />}
      footer={
        <Row wrap>
          <ChooseItemsButton collection={collection} />
          <Button
            label={t`Show in Wardrobe`}
            grow
            onPress={() => router.dismissTo({ pathname: '/', params: { collection: id } })}
          />
        </Row>
      }
    >
      {active.length > 0 && <Collage items={active} variant="full" style={styles.collage} />}
      <ByCategory items={active}>{(group) => <ItemList items={group} />}</ByCategory>
      <ArchivedPieces items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({ collage: { width: '76%', maxWidth: 360, alignSelf: 'center' } });
