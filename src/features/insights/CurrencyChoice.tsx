import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import { RadioGroup } from '@/ui/RadioGroup';

/** One currency's figures at a time, the first to begin with, and chips where there are several. */
export function useCurrencyChoice<Entry extends { currency: string }>(
  entries: readonly Entry[],
): [entry: Entry | undefined, chips: ReactNode] {
  const [chosen, setChosen] = useState<string>();
  const entry = entries.find(({ currency }) => currency === chosen) ?? entries[0];
  const chips = entries.length > 1 && (
    <RadioGroup
      label={t`Currency`}
      options={entries.map(({ currency }) => currency)}
      labelOf={(code) => code}
      value={entry?.currency}
      onChange={setChosen}
    />
  );
  return [entry, chips];
}
