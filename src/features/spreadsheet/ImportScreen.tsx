import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect, type ReactElement } from 'react';

import { useCurrency } from '@/state/preferences';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useSignal } from '@/ui/signal';

import { chosenSheet } from './chosenSheet';
import { loadedImporter, useSheetChooser } from './useSheetChooser';

export function ImportScreen(): ReactElement | null {
  const sheet = useSignal(chosenSheet);
  const importer = useSignal(loadedImporter);
  const currency = useCurrency();
  const { choose, error } = useSheetChooser();
  useEffect(() => () => chosenSheet.set(null), []);

  if (currency === undefined) return null;
  if (sheet && importer)
    return <importer.Preview key={sheet.name} sheet={sheet} currency={currency} />;
  return (
    <Screen title={t`Spreadsheet`}>
      {error !== undefined && <Notice error message={error} />}
      <EmptyState
        icon={FileSpreadsheet}
        title={t`Bring your own list`}
        message={t`A closet or a wear log, as an Excel or CSV file. You will see how it is read before anything is added.`}
      >
        <Button label={t`Choose a file`} onPress={choose} />
      </EmptyState>
    </Screen>
  );
}
