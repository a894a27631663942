import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ARCHIVE_REASONS } from '@/domain/item';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';

import type { Verdict } from './decisions';

const VERBS = { donated: 'Donate', sold: 'Sell', discarded: 'Discard' };
const DOUBLE_TAP_MS = 300;

export function Verdicts({ onDecide }: { onDecide: (verdict: Verdict) => unknown }): ReactElement {
  // The next item appears under the finger at once, and a double tap must not decide on it too.
  const [isResting, setResting] = useState(false);
  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  const decide = (verdict: Verdict) => (): unknown => {
    setResting(true);
    return onDecide(verdict);
  };
  const style = isResting && styles.resting;
  return (
    <Column gap="sm">
      <Row wrap>
        {ARCHIVE_REASONS.map((reason) => (
          <Button
            key={reason}
            label={VERBS[reason]}
            variant="secondary"
            style={[styles.third, style]}
            onPress={decide(reason)}
          />
        ))}
      </Row>
      <Row wrap>
        <Button
          label="Skip"
          variant="quiet"
          style={[styles.skip, style]}
          onPress={decide('skipped')}
        />
        <Button label="Keep" icon={Check} grow style={style} onPress={decide('kept')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  resting: { pointerEvents: 'none' },
  third: { flexGrow: 1, minWidth: '30%' },
  skip: { minWidth: '32%' },
});
