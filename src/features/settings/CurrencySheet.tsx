import countryToCurrency from 'country-to-currency';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CURRENCY, setPreference } from '@/data/preferences';
import { foldForSearch } from '@/domain/text';
import { useFormat, useLocale } from '@/state/locale';
import { useCommand } from '@/state/useCommand';
import { ListRow } from '@/ui/Card';
import { SearchField } from '@/ui/Field';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/theme';

const CODES = Object.values(countryToCurrency).sort();
const MOST_USED = ['USD', 'EUR', 'GBP'];

interface CurrencySheetProps {
  currency: string;
  onClose: () => void;
}

export function CurrencySheet({ currency, onClose }: CurrencySheetProps): ReactElement {
  const format = useFormat();
  const local = useLocale().currency;
  const command = useCommand();
  const [query, setQuery] = useState('');
  const typed = foldForSearch(query);
  const codes = [...new Set([currency, local, ...MOST_USED, ...CODES])].filter(
    (code) => typed === '' || foldForSearch(`${code} ${format.currencyName(code)}`).includes(typed),
  );
  const choose = async (code: string): Promise<void> => {
    if ((await command.run((store) => setPreference(store, CURRENCY, code))).ok) onClose();
  };
  return (
    <Sheet title="Currency" scroll={false} onClose={onClose}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <VirtualGrid
        data={codes.map((id) => ({ id }))}
        columns={1}
        viewKey={query}
        renderCell={({ id: code }) => (
          <ListRow
            title={code}
            label={`${code}, ${format.currencyName(code)}`}
            detail={format.currencyName(code)}
            trailing={code === currency && <Icon icon={Check} tone="accent" />}
            onPress={() => choose(code)}
          />
        )}
      />
    </Sheet>
  );
}
