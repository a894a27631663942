import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExplainedSuggestion } from '@/domain/suggestions/reasons';
import { SUGGESTED_OUTFITS } from '@/domain/suggestions/suggest';
import { SelectionMark } from '@/parts/item/ItemTile';
import { Collage, describeItems } from '@/parts/outfit/Collage';
import { useFormat } from '@/state/locale';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles } from '@/ui/theme';
import { useTextScale } from '@/ui/textScale';
import { Touchable } from '@/ui/Touchable';

import { reasonText } from './reasonText';

interface SuggestionCardsProps {
  outfits: readonly ExplainedSuggestion[] | undefined;
  selected: ExplainedSuggestion | undefined;
  /** Shown when there are no outfits. */
  whyNone: string;
  onPress: (outfit: ExplainedSuggestion) => void;
}

const LARGE_TEXT = 1.3;

/** Blank lines beside the text hold its room open, so that its arrival moves nothing. */
function Reason({ text }: { text: string | undefined }) {
  const styles = useStyles();
  const scale = useTextScale();
  const isLarge = scale > LARGE_TEXT;
  const lines = isLarge ? Math.ceil(2.5 * scale) : 2;
  return (
    <Row gap="none" align="flex-start">
      <Text aria-hidden variant="caption">
        {Array<string>(lines).fill('\u200b').join('\n')}
      </Text>
      <Text variant="caption" numberOfLines={isLarge ? undefined : lines} style={styles.reason}>
        {text}
      </Text>
    </Row>
  );
}

function Card({ outfit, selected }: { outfit?: ExplainedSuggestion; selected?: boolean }) {
  const format = useFormat();
  return (
    <Column gap="xs">
      <View>
        <Collage items={outfit?.items ?? []} />
        {selected && <SelectionMark />}
      </View>
      <Reason text={reasonText(outfit?.reason, format)} />
    </Column>
  );
}

/** Has one height whether it is loading, full or empty, so the tiles below never move. */
export function SuggestionCards({
  outfits,
  selected,
  whyNone,
  onPress,
}: SuggestionCardsProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Row align="flex-start" aria-busy={outfits === undefined} style={styles.cards}>
      {Array.from({ length: SUGGESTED_OUTFITS }, (_, place) => {
        const outfit = outfits?.[place];
        return outfit ? (
          <Touchable
            key={place}
            testID="suggestion"
            role="checkbox"
            aria-checked={outfit === selected}
            label={`${reasonText(outfit.reason, format)}: ${describeItems(outfit.items)}`}
            onPress={() => onPress(outfit)}
            style={styles.card}
          >
            <Card outfit={outfit} selected={outfit === selected} />
          </Touchable>
        ) : (
          <View key={place} style={[styles.card, outfits && styles.unused]}>
            <Card />
          </View>
        );
      })}
      {outfits?.length === 0 && (
        <View style={styles.none}>
          <Text variant="detail" tone="muted" center>
            {whyNone}
          </Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  cards: { maxWidth: 520 },
  card: { flex: 1, minWidth: 0, borderRadius: RADIUS },
  unused: { opacity: 0 },
  reason: { flex: 1 },
  none: {
    position: 'absolute',
    inset: 0,
    padding: space.xl,
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.tile,
  },
}));
