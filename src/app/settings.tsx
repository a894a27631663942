import type { ReactElement } from 'react';

import { BackupSection } from '@/features/backup/BackupSection';
import { PlanSection } from '@/features/paywall/PlanSection';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SpreadsheetSection } from '@/features/spreadsheet/SpreadsheetSection';
import { TidyRow } from '@/features/tidy/TidyRow';
import { List } from '@/ui/Card';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      plan={<PlanSection />}
      transfer={
        <>
          <List>
            <TidyRow />
          </List>
          <BackupSection />
          <SpreadsheetSection />
        </>
      }
    />
  );
}
