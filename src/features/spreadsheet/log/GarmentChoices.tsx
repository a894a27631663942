import { t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Garment } from '@/domain/matching/garment';
import type { Answer } from '@/domain/wear-log/pairing';
import type { Decided } from '@/domain/wear-log/plan';
import { SearchSheet } from '@/parts/fields/SearchSheet';
import { SelectionMark, TileFrame } from '@/parts/item/ItemTile';
import { Photo } from '@/parts/photo/Photo';
import { colorLabel } from '@/text/fields';
import { commaList } from '@/text/lists';
import { ListRow } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { garmentRow } from '../MatchedRows';
import { garmentName } from '../updateText';
import { loggedSummary, loggedTitle } from './nameText';

interface ChoicesProps {
  pairing: Decided;
  onAnswer: (answer: Answer) => void;
  onSearch: () => void;
}

export function whichGarment({ logged }: Decided): string {
  const name = loggedTitle(logged);
  return t`Which garment is “${name}”?`;
}

/** What tells two garments of one name apart. */
const hintOf = ({ name, brand, color }: Garment): string =>
  brand || (name && color ? colorLabel(color) : '');

/** The garments that a name may mean, and what else can become of it. */
export function GarmentChoices({ pairing, onAnswer, onSearch }: ChoicesProps): ReactElement {
  const { logged, match, likely, target } = pairing;
  const offered = [...new Set([match, ...likely, target])].filter(
    (one): one is Garment => typeof one === 'object' && one !== null,
  );
  return (
    <>
      <Text variant="detail" tone="muted">
        {loggedSummary(logged)}
      </Text>
      {offered.length > 0 && (
        <Row wrap align="flex-start">
          {offered.map((garment) => {
            const { id, photoId } = garment;
            const [name, hint] = [garmentName(garment), hintOf(garment)];
            return (
              <Touchable
                key={id}
                label={commaList([name, hint].filter(Boolean))}
                onPress={() => onAnswer({ id })}
                style={styles.tile}
              >
                <TileFrame>
                  {photoId === null ? (
                    <Icon icon={Camera} tone="muted" />
                  ) : (
                    <Photo photoId={photoId} variant="thumb" style={StyleSheet.absoluteFill} />
                  )}
                  {garment === target && <SelectionMark />}
                </TileFrame>
                <Text variant="caption" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {hint}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      )}
      <ChipGroup>
        <Chip label={t`Find another`} onPress={onSearch} />
        <Chip label={t`Add as new`} onPress={() => onAnswer('new')} />
        <Chip label={t`Leave out`} onPress={() => onAnswer('left-out')} />
      </ChipGroup>
    </>
  );
}

export function GarmentSearch({
  pairing,
  garments,
  onAnswer,
  onClose,
}: ChoicesProps & { garments: readonly Garment[]; onClose: () => void }): ReactElement {
  return (
    <SearchSheet
      title={whichGarment(pairing)}
      options={garments}
      textOf={searchText}
      emptyText={t`Your wardrobe is empty.`}
      renderOption={(garment) => (
        <ListRow
          {...garmentRow(garment, hintOf(garment))}
          onPress={() => onAnswer({ id: garment.id })}
        />
      )}
      onClose={onClose}
    />
  );
}

const searchText = (garment: Garment): string => `${garmentName(garment)} ${hintOf(garment)}`;

const styles = StyleSheet.create({
  tile: { width: '31%', maxWidth: 140, borderRadius: RADIUS },
});
