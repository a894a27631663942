import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { WaitingBanner } from '@/features/add-many/WaitingBanner';
import { BackupReminder } from '@/features/backup/BackupReminder';
import { RestoreButton } from '@/features/backup/RestoreButton';
import { BulkActions } from '@/features/bulk-edit/BulkActions';
import { CalendarAhead } from '@/features/calendar/CalendarAhead';
import { LogAhead } from '@/features/log/LogAhead';
import { SamplesBanner } from '@/features/samples/SamplesBanner';
import { TrySamples } from '@/features/samples/TrySamples';
import { AfterCatalog } from '@/features/shell/AfterCatalog';
import { TabScope } from '@/features/shell/TabScope';
import { WishBanner } from '@/features/shop/WishBanner';
import { TidyBanner } from '@/features/tidy/TidyBanner';
import { WardrobeScreen } from '@/features/wardrobe/WardrobeScreen';
import { Column } from '@/ui/layout';

export default function WardrobeRoute(): ReactElement {
  return (
    <TabScope title={t`Wardrobe`}>
      <WardrobeScreen
        banners={
          <>
            <WaitingBanner />
            <SamplesBanner />
            <WishBanner />
            <TidyBanner />
            <BackupReminder />
            <AfterCatalog>
              <LogAhead />
              <CalendarAhead />
            </AfterCatalog>
          </>
        }
        whenEmpty={
          <Column gap="none">
            <TrySamples />
            <RestoreButton />
          </Column>
        }
        SelectionActions={BulkActions}
      />
    </TabScope>
  );
}
