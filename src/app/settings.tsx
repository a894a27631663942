import type { ReactElement } from 'react';

import { BackupSection } from '@/features/backup/BackupSection';
import { PlanSection } from '@/features/paywall/PlanSection';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SpreadsheetSection } from '@/features/spreadsheet/SpreadsheetSection';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen
      plan={<PlanSection />}
      transfer={
        <>
          <BackupSection />
          <SpreadsheetSection />
        </>
      }
    />
  );
}
