import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { exportSheet, type SheetKind } from '@/data/spreadsheet/exports';
import { useLocale } from '@/state/locale';
import { sendFile } from '@/state/sendFile';
import { useCommand } from '@/state/useCommand';
import { List, ListRow, Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

import { useSheetChooser } from './chosenSheet';

export function SpreadsheetSection(): ReactElement {
  const { decimalSeparator } = useLocale();
  const command = useCommand();
  const { choose, error } = useSheetChooser();
  const share = (kind: SheetKind) =>
    command.run(async (store) => {
      await sendFile('Export as CSV', await exportSheet(store, kind, decimalSeparator));
    });

  return (
    <Section title="Spreadsheets" footnote="CSV files for Excel, Numbers and Google Sheets.">
      <List>
        <ListRow
          title="Export spreadsheet"
          detail="Every item, with its wear count"
          icon={FileSpreadsheet}
          onPress={() => share('items')}
        />
        <ListRow
          title="Export outfit log"
          detail="What you wore, day by day"
          icon={CalendarDays}
          onPress={() => share('outfits')}
        />
        <ListRow
          title="Import spreadsheet"
          detail="Add items from your own list"
          icon={FileInput}
          onPress={async () => (await choose()) && router.push('/import')}
        />
      </List>
      {error !== undefined && <Notice error message={error} />}
    </Section>
  );
}
