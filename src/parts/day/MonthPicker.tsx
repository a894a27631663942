import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addMonths, type Month } from '@/domain/day';
import { capitalize } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';

interface MonthPickerProps {
  /** The month on show, whose year is offered. */
  month: Month;
  onChoose: (month: Month) => void;
}

export function MonthPicker({ month, onChoose }: MonthPickerProps): ReactElement {
  const format = useFormat();
  const january = `${month.slice(0, 4)}-01`;
  return (
    <Row wrap justify="center" role="group" aria-label={t`Months`}>
      {Array.from({ length: 12 }, (_, index) => addMonths(january, index)).map((one) => (
        <Button
          key={one}
          label={capitalize(format.month(one, 'name'))}
          variant={one === month ? 'primary' : 'secondary'}
          style={styles.month}
          onPress={() => onChoose(one)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Three across, until a name needs more room.
  month: { minWidth: '31%', paddingHorizontal: space.xs },
});
