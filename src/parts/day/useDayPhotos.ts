import { t } from '@lingui/core/macro';

import { removeDayPhoto, setDayPhoto } from '@/data/days/photos';
import type { PickedPhoto } from '@/data/ports/photoPicker';
import { isDay, type Day } from '@/domain/day';
import { useCommand } from '@/state/useCommand';
import { ask } from '@/ui/dialog/ask';
import { toast } from '@/ui/toast';

import { useReturnedPhotos } from '../photo/returnedPhotos';

export interface DayPhotos {
  busy: boolean;
  keep: (day: Day, picked: readonly PickedPhoto[]) => Promise<void>;
  remove: (day: Day) => Promise<void>;
}

/** One for a screen. It also takes in a photo whose pick Android interrupted, for whichever day. */
export function useDayPhotos(): DayPhotos {
  const { run, busy } = useCommand();

  const keep: DayPhotos['keep'] = async (day, [picked]) => {
    if (picked === undefined) return;
    const { ok } = await run(async (store) => setDayPhoto(store, day, await picked.prepare()));
    if (ok) toast(t`Photo saved`);
    await picked.release();
  };
  useReturnedPhotos(
    ({ entryId = '' }) => isDay(entryId),
    ({ errand: { entryId = '' }, photos }) => void keep(entryId, photos),
  );

  return {
    busy,
    keep,
    async remove(day) {
      const choice = await ask({
        title: t`Remove this photo?`,
        message: t`This cannot be undone.`,
        choices: [{ id: 'remove', label: t`Remove`, destructive: true }],
      });
      if (choice) await run((store) => removeDayPhoto(store, day));
    },
  };
}
