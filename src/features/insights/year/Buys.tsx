import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { YearReview } from '@/domain/insights/year';
import type { Item } from '@/domain/item/item';
import { useFormat } from '@/state/locale';
import { costPerWearText } from '@/text/figures';
import { COVER } from '@/ui/coverColors';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { useCurrencyChoice } from '../CurrencyChoice';
import { goneNote, perWearNote, wearsNote } from '../notes';
import { Chapter, PANEL_RADIUS } from './Chapter';
import { Figures } from './Figures';
import { Portrait } from './Portrait';
import { moneyFigures } from './yearText';

function Buy({ title, item }: { title: string; item: Item }): ReactElement {
  const cost = costPerWearText(item, useFormat()) ?? '';
  const notes = [wearsNote(item), item.wearCount > 0 ? perWearNote(cost) : cost, goneNote(item)];
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.buy}>
      <Text variant="captionStrong" tone="muted" level={3} center>
        {title}
      </Text>
      <Portrait item={item} notes={notes} width="100%" />
    </Column>
  );
}

export function Buys({ review }: { review: YearReview }): ReactElement | null {
  const format = useFormat();
  const [ledger, currencyChoice] = useCurrencyChoice(review.ledgers);
  if (ledger === undefined) return null;
  const { bestBuy, worstBuy } = ledger;
  const cost = bestBuy && costPerWearText(bestBuy, format);
  return (
    <Chapter title={t`Money`} finding={cost && t`Your best buy came down to ${cost} a wear.`}>
      {currencyChoice && <Row justify="center">{currencyChoice}</Row>}
      {bestBuy && (
        <Row gap="md" align="flex-start" justify="center">
          <Buy title={t`Best buy`} item={bestBuy} />
          {worstBuy && <Buy title={t`Priciest per wear`} item={worstBuy} />}
        </Row>
      )}
      <View style={styles.backCover}>
        <Figures figures={moneyFigures(ledger, format)} />
      </View>
    </Chapter>
  );
}

const styles = StyleSheet.create({
  buy: { width: '46%' },
  backCover: {
    marginTop: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
    borderRadius: PANEL_RADIUS,
    backgroundColor: COVER.ground,
  },
});
