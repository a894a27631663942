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

import { CurrencyPicker } from './CurrencyPicker';
import { readPrice, type FormContext, type FormValues } from './formValues';

type TypedPrice = Pick<FormValues, 'price' | 'currency'>;

interface PriceFieldProps {
  value: TypedPrice;
  context: FormContext;
  error?: string;
  onChange: (changes: Partial<TypedPrice>) => void;
}

/** An amount beside the currency that it will be saved in. */
export function PriceField({ value, context, error, onChange }: PriceFieldProps): ReactElement {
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
    <FieldFrame label="Price" hint="For the cost per wear." error={error}>
      <Row gap="sm">
        <TextInput
          aria-label="Price"
          aria-invalid={error !== undefined}
          autoComplete="off"
          inputMode="decimal"
          value={value.price}
          onChangeText={(typed) => onChange({ price: typed })}
          style={[fieldStyles.input, styles.amount, error !== undefined && fieldStyles.invalid]}
        />
        <Touchable
          label={`Currency, ${currency}`}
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
