import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { priceText } from '@/domain/money/price';
import { FieldFrame, useFieldStyles } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { KeyboardProps } from './controlProps';
import { CurrencyPicker } from './CurrencyPicker';
import { readPrice, type FormContext, type TypedAmount } from './formValues';

interface AmountFieldProps {
  label: string;
  hint?: string;
  value: TypedAmount;
  context: FormContext;
  error?: string;
  keyboard?: Partial<KeyboardProps>;
  onChange: (changes: Partial<TypedAmount>) => void;
}

/** An amount beside the currency that it will be saved in. */
export function AmountField({
  label,
  hint,
  value,
  context,
  error,
  keyboard,
  onChange,
}: AmountFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isChoosing, setChoosing] = useState(false);
  const price = readPrice(value, context);
  const currency = price?.currency ?? value.currency;

  const choose = (code: string): void => {
    // A typed sign would overrule the choice, so it goes.
    const bare = price?.currency && { price: priceText(price.cents, context.decimalSeparator) };
    onChange({ currency: code, ...bare });
    setChoosing(false);
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="sm">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          autoComplete="off"
          inputMode="decimal"
          value={value.price}
          onChangeText={(typed) => onChange({ price: typed })}
          {...keyboard}
          style={[fieldStyles.input, styles.amount, error !== undefined && fieldStyles.invalid]}
        />
        <Touchable
          label={t`Currency, ${currency}`}
          style={[fieldStyles.input, styles.currency]}
          onPress={() => setChoosing(true)}
        >
          <Text>{currency}</Text>
          <Icon icon={ChevronDown} tone="muted" size={18} />
        </Touchable>
      </Row>
      {isChoosing && (
        <CurrencyPicker
          currency={currency}
          own={context.ownCurrency}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  amount: { flex: 1, minWidth: 0 },
  currency: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
