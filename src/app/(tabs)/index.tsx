import type { ReactElement } from 'react';

import { BackupReminder } from '@/features/backup/BackupReminder';
import { BulkActions } from '@/features/bulk/BulkActions';
import { HabitsAhead } from '@/features/log/HabitsAhead';
import { SamplesBanner } from '@/features/samples/SamplesBanner';
import { TrySamples } from '@/features/samples/TrySamples';
import { WaitingBanner } from '@/features/waiting/WaitingBanner';
import { WardrobeScreen } from '@/features/wardrobe/WardrobeScreen';

export default function WardrobeRoute(): ReactElement {
  return (
    <WardrobeScreen
      banners={
        <>
          <WaitingBanner />
          <SamplesBanner />
          <BackupReminder />
          <HabitsAhead />
        </>
      }
      whenEmpty={<TrySamples />}
      SelectionActions={BulkActions}
    />
  );
}
