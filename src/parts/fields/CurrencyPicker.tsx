import type { ReactElement } from 'react';

import { CURRENCY_CODES } from '@/domain/money/currency';
import { useFormat, useLocale } from '@/state/locale';
import { fieldLabel } from '@/text/fields';
import { commaList } from '@/text/lists';
import { ListRow } from '@/ui/Card';

import { SearchSheet, Tick } from './SearchSheet';

const MOST_USED = ['USD', 'EUR', 'GBP'];

interface CurrencyPickerProps {
  currency: string;
  /** The currency in Settings, which is listed near the top. */
  own?: string;
  onChoose: (currency: string) => unknown;
  onClose: () => void;
}

export function CurrencyPicker({
  currency,
  own = currency,
  onChoose,
  onClose,
}: CurrencyPickerProps): ReactElement {
  const format = useFormat();
  const codes = new Set([currency, own, useLocale().currency, ...MOST_USED, ...CURRENCY_CODES]);
  return (
    <SearchSheet
      title={fieldLabel('currency')}
      options={[...codes].map((id) => ({ id }))}
      textOf={({ id: code }) => `${code} ${format.currencyName(code)}`}
      renderOption={({ id: code }) => (
        <ListRow
          title={code}
          label={commaList([code, format.currencyName(code)])}
          detail={format.currencyName(code)}
          trailing={code === currency && <Tick />}
          onPress={() => onChoose(code)}
        />
      )}
      onClose={onClose}
    />
  );
}
