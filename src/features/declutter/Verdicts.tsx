import { msg, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PILES } from '@/domain/item/choices';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import type { Verdict } from './decisions';

const WAYS_OUT = [...PILES, 'discarded'] as const;
const VERBS = {
  'to-donate': msg`Donate`,
  'to-sell': msg`Sell`,
  discarded: msg({ message: 'Discard', context: 'a garment' }),
};

export function Verdicts({ onDecide }: { onDecide: (verdict: Verdict) => unknown }): ReactElement {
  const decide = (verdict: Verdict) => (): unknown => onDecide(verdict);
  return (
    <Column gap="sm">
      <Row wrap>
        {WAYS_OUT.map((way) => (
          <Button
            key={way}
            label={label(VERBS[way])}
            variant="secondary"
            style={styles.third}
            onPress={decide(way)}
          />
        ))}
      </Row>
      <Row wrap>
        <Button label={t`Skip`} variant="quiet" style={styles.skip} onPress={decide('skipped')} />
        <Button
          label={t({ message: 'Keep', context: 'a garment' })}
          icon={Check}
          grow
          onPress={decide('kept')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, minWidth: '30%' },
  skip: { minWidth: '32%' },
});
