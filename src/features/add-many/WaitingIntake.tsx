import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { releaseAll } from '@/data/waiting/intake';
import { onPhotosDropped } from '@/device/photo/droppedPhotos';
import { isRestoring } from '@/parts/backup/backupJob';
import { useStore } from '@/state/useStore';
import { toast } from '@/ui/toast';

import { openIntake, takeIn } from './photoIntake';

/** Reads photos into the open wardrobe's waiting list, also those dropped or pasted on any screen. */
export function WaitingIntake(): null {
  const store = useStore();
  useEffect(() => openIntake(store), [store]);
  useEffect(
    () =>
      onPhotosDropped((photos) => {
        if (isRestoring.get()) {
          void releaseAll(photos);
          return toast(t`Those photos were not added. Try again after the restore.`, {
            error: true,
          });
        }
        takeIn(store, photos);
        router.navigate('/add-many');
      }),
    [store],
  );
  return null;
}
