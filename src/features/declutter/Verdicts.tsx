import { msg, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ARCHIVE_REASONS } from '@/domain/item/choices';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import type { Verdict } from './decisions';

const VERBS = {
  donated: msg`Donate`,
  sold: msg`Sell`,
  discarded: msg({ message: 'Discard', context: 'a garment' }),
};

export function Verdicts({ onDecide }: { onDecide: (verdict: Verdict) => unknown }): ReactElement {
  const decide = (verdict: Verdict) => (): unknown => onDecide(verdict);
  return (
    <Column gap="sm">
      <Row wrap>
        {ARCHIVE_REASONS.map((reason) => (
          <Button
            key={reason}
            label={label(VERBS[reason])}
            variant="secondary"
            style={styles.third}
            onPress={decide(reason)}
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
