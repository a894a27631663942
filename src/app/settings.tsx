import type { ReactElement } from 'react';

import { BackupSection } from '@/features/backup/BackupSection';
import { PlanSection } from '@/features/paywall/PlanSection';
import { TestStore } from '@/features/paywall/TestStore';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SpreadsheetSection } from '@/features/spreadsheet/SpreadsheetSection';
import { TidyRow } from '@/features/tidy/TidyRow';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen plan={<PlanSection />} tidyRow={<TidyRow />}>
      <BackupSection />
      <SpreadsheetSection />
      <TestStore />
    </SettingsScreen>
  );
}
