import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import type { SheetName } from '@/data/spreadsheet/exports';
import { useLocale } from '@/state/locale';
import { sendFile } from '@/state/sendFile';
import { useCommand } from '@/state/useCommand';
import { SHEET_WORDS } from '@/text/sheetWords';
import { List, ListRow, Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { useSheetChooser } from './useSheetChooser';

export function SpreadsheetSection(): ReactElement {
  const { decimalSeparator } = useLocale();
  const command = useCommand();
  const { choose, error } = useSheetChooser();
  const share = (sheet: SheetName) =>
    command.run(async (store) => {
      const { exportSheet } = await import('./importer');
      const file = await exportSheet(store, sheet, { words: SHEET_WORDS, decimalSeparator });
      await sendFile(t`Export as CSV`, file);
    });

  return (
    <Section title={t`Spreadsheets`} footnote={t`CSV files for Excel, Numbers and Google Sheets.`}>
      <List>
        <ListRow
          title={t`Export spreadsheet`}
          detail={t`Every item, with its wear count`}
          icon={FileSpreadsheet}
          onPress={() => share('items')}
        />
        <ListRow
          title={t`Export outfit log`}
          detail={t`What you wore, day by day`}
          icon={CalendarDays}
          onPress={() => share('outfits')}
        />
        <ListRow
          title={t`Import spreadsheet`}
          detail={t`Your own closet list or wear log`}
          icon={FileInput}
          onPress={async () => (await choose()) && router.push('/import')}
        />
      </List>
      {error !== undefined && <Notice error message={error} />}
    </Section>
  );
}
