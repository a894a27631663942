import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addMonths, type Month } from '@/domain/day';
import { capitalize } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useTextScale } from '@/ui/textScale';
import { space } from '@/ui/theme';

const LONGEST_NAME_WIDTH = 100;

interface MonthPickerProps {
  /** The month on show, whose year is offered. */
  month: Month;
  onChoose: (month: Month) => void;
}

export function MonthPicker({ month, onChoose }: MonthPickerProps): ReactElement {
  const format = useFormat();
  const minWidth = LONGEST_NAME_WIDTH * useTextScale();
  const january = `${month.slice(0, 4)}-01`;
  return (
    <Row wrap role="group" aria-label={t`Months`}>
      {Array.from({ length: 12 }, (_, index) => addMonths(january, index)).map((one) => (
        <Button
          key={one}
          label={capitalize(format.month(one, 'name'))}
          variant={one === month ? 'primary' : 'secondary'}
          grow
          style={[styles.month, { minWidth }]}
          onPress={() => onChoose(one)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  month: { flexBasis: '30%', paddingHorizontal: space.xs },
});
