import { router } from 'expo-router';
import { useEffect } from 'react';

import { onPhotosDropped } from '@/device/droppedPhotos';
import { describeFailure } from '@/domain/errors';
import { useStore } from '@/state/useStore';
import { toast } from '@/ui/toast';

/** Sends photos that are dropped or pasted on any screen to the waiting list. */
export function WaitingIntake(): null {
  const store = useStore();
  useEffect(
    () =>
      onPhotosDropped((photos) => {
        router.navigate('/add-many');
        Promise.all([import('./photoIntake'), photos]).then(
          ([{ takeIn }, picked]) => takeIn(store, picked),
          (error) => toast(describeFailure(error), { error: true }),
        );
      }),
    [store],
  );
  return null;
}
