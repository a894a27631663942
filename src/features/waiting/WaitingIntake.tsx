import { router } from 'expo-router';
import { useEffect } from 'react';

import { onPhotosDropped } from '@/device/droppedPhotos';
import { useStore } from '@/state/useStore';

import { takeIn } from './photoIntake';

/** Sends photos that are dropped or pasted on any screen to the waiting list. */
export function WaitingIntake(): null {
  const store = useStore();
  useEffect(
    () =>
      onPhotosDropped((photos) => {
        takeIn(store, photos);
        router.navigate('/add-many');
      }),
    [store],
  );
  return null;
}
