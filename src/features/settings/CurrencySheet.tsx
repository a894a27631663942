import type { ReactElement } from 'react';

import { CURRENCY, setPreference } from '@/data/preferences';
import { CurrencyPicker } from '@/parts/fields/CurrencyPicker';
import { useCommand } from '@/state/useCommand';

interface CurrencySheetProps {
  currency: string;
  onClose: () => void;
}

export function CurrencySheet({ currency, onClose }: CurrencySheetProps): ReactElement {
  const command = useCommand();
  const choose = async (code: string): Promise<void> => {
    if ((await command.run((store) => setPreference(store, CURRENCY, code))).ok) onClose();
  };
  return <CurrencyPicker currency={currency} onChoose={choose} onClose={onClose} />;
}
