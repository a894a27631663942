import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { YearReview } from '@/domain/insights/year';
import type { Item } from '@/domain/item/item';
import { useFormat } from '@/state/locale';
import { wearCount } from '@/text/counts';
import { costPerWearText } from '@/text/figures';
import { Column, Row } from '@/ui/layout';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';

import { useCurrencyChoice } from '../CurrencyChoice';
import { goneNote, perWearNote } from '../notes';
import { Chapter } from './Chapter';
import { Portrait } from './Portrait';
import { moneyFigures } from './yearText';

function Buy({ title, item, year }: { title: string; item: Item; year: string }): ReactElement {
  const cost = costPerWearText(item, useFormat()) ?? '';
  const notes =
    item.wearCount > 0
      ? [perWearNote(cost), wearCount(item.wearCount)]
      : [cost, t`No wears in ${year}`];
  return (
    <Column role="group" aria-label={title} gap="sm" style={styles.buy}>
      <Text variant="captionStrong" tone="muted" level={3} center>
        {title}
      </Text>
      <Portrait item={item} notes={[...notes, goneNote(item)]} width="100%" />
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
          <Buy title={t`Best buy`} item={bestBuy} year={review.year} />
          {worstBuy && <Buy title={t`Priciest per wear`} item={worstBuy} year={review.year} />}
        </Row>
      )}
      <Stats stats={moneyFigures(ledger, format)} />
    </Chapter>
  );
}

const styles = StyleSheet.create({
  buy: { width: '46%' },
});
