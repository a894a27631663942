import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { dayAt, dayNumber, MS_PER_DAY, type Day } from '@/domain/day';
import { useFormat } from '@/state/locale';
import { commaList } from '@/text/lists';
import { IconButton } from '@/ui/Button';
import { FieldFrame, useFieldStyles } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { DateFieldProps } from './dateFieldProps';

// The picker runs in UTC, so that no time zone can shift the day on its way in or out.
const noonOf = (day: Day): Date => new Date((dayNumber(day) + 0.5) * MS_PER_DAY);

export function DateField({
  value,
  onChange,
  latest,
  opensOn = latest,
  ...frame
}: DateFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const text = value === null ? t`Choose a date` : format.day(value);
  const picker = {
    mode: 'date' as const,
    timeZoneName: 'UTC',
    value: noonOf(value ?? opensOn),
    maximumDate: noonOf(latest),
    onValueChange: (_: unknown, date: Date) => onChange(dayAt(date.getTime(), 'UTC')),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS shows the day as chosen and reports no tap on it.
    if (value === null) onChange(opensOn);
    setOpen(value === null || !isOpen);
  };
  return (
    <FieldFrame {...frame}>
      <Row gap="none">
        <Touchable
          label={commaList([frame.label, text])}
          onPress={open}
          style={[
            fieldStyles.input,
            styles.value,
            frame.error !== undefined && fieldStyles.invalid,
          ]}
        >
          <Text tone={value === null ? 'muted' : 'ink'}>{text}</Text>
        </Touchable>
        {value !== null && (
          <IconButton label={t`Clear date`} icon={X} tone="muted" onPress={() => onChange(null)} />
        )}
      </Row>
      {isOpen && value !== null && (
        <DateTimePicker display="inline" accentColor={colors.accent} {...picker} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, justifyContent: 'center' } });
