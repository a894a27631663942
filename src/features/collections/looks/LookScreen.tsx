import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isActive, type Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { OpenCollection } from '@/domain/outfit/collection';
import { canvasPoster } from '@/parts/canvas/poster';
import { Collage } from '@/parts/outfit/Collage';
import { ItemList } from '@/parts/outfit/ItemList';
import { SavePictureButton } from '@/parts/picture/SavePictureButton';
import { useOutfitCommands } from '@/state/outfits';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ArchivedPieces } from '../ArchivedPieces';
import { CollectionActions } from '../CollectionActions';
import { KINDS, summarize } from '../kinds';
import { LookTags } from './LookTags';

function WearTodayButton({ items }: { items: readonly Item[] }): ReactElement {
  const { wearToday, busy } = useOutfitCommands();
  const wear = async (): Promise<void> => {
    const date = await wearToday(items);
    if (date !== null) router.dismissTo({ pathname: '/calendar', params: { date } });
  };
  return (
    <Button
      label={t`Wear today`}
      grow
      busy={busy}
      disabled={!items.some(isActive)}
      onPress={wear}
    />
  );
}

export function LookScreen({ look }: { look: OpenCollection }): ReactElement {
  const { id, name, items, arrangement } = look;
  const active = items.filter(isActive);
  const kind = label(KINDS.look.one);
  const edit = (): void => router.push(`/looks/${id}/edit`);
  return (
    <Screen
      title={name || kind}
      subtitle={name === '' ? summarize(look) : `${kind} · ${summarize(look)}`}
      actions={<CollectionActions collection={look} />}
      footer={
        <Row wrap>
          <Button label={t`Edit`} variant="secondary" grow onPress={edit} />
          <WearTodayButton items={items} />
        </Row>
      }
    >
      {active.length > 0 && (
        <Column gap="sm">
          <Touchable
            label={t({ message: 'Arrange', context: 'pieces on a canvas' })}
            onPress={edit}
            style={styles.picture}
          >
            <Collage items={active} arrangement={arrangement} variant="full" />
          </Touchable>
          <Row wrap justify="center">
            <SavePictureButton
              variant="quiet"
              fileName={`look-${id.slice(0, 8)}`}
              poster={() => canvasPoster(active, arrangement)}
            />
            <Button
              label={t`Duplicate`}
              icon={Copy}
              variant="quiet"
              onPress={() => router.push({ pathname: '/looks/new', params: { from: id } })}
            />
          </Row>
          <LookTags look={look} />
          <ItemList items={inDressingOrder(active)} />
        </Column>
      )}
      <ArchivedPieces items={items} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 440, alignSelf: 'center', borderRadius: RADIUS },
});
