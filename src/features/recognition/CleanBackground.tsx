import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { restoreOriginalPhoto, saveCutOut } from '@/data/recognition/commands';
import type { Store } from '@/data/store';
import { editPhoto } from '@/device/photo/imaging';
import { UserError } from '@/domain/errors';
import type { Item } from '@/domain/item/item';
import type { PhotoEdit } from '@/domain/photo/photo';
import { loadRecognizer } from '@/state/recognition';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';

const AS_IT_IS: PhotoEdit = { quarterTurns: 0, crop: { x: 0, y: 0, width: 1, height: 1 } };

async function canClean(store: Store, photoId: string): Promise<boolean> {
  const thumb = await store.photos.read(photoId, 'thumb');
  return thumb !== null && (await loadRecognizer()).canCutOut(thumb);
}

async function clean(store: Store, item: Item): Promise<void> {
  const thumb = await store.photos.read(item.photoId, 'thumb');
  const full = await store.photos.read(item.photoId, 'full');
  const tile = thumb && full && (await (await loadRecognizer()).cutOut({ thumb, full }));
  if (!tile) throw new UserError({ code: 'photo-not-cleaned' });
  await saveCutOut(
    store,
    item,
    await editPhoto({ full: tile, thumb: tile, fingerprint: '' }, AS_IT_IS),
  );
}

/** Offered only for a photo whose mask passes the self-check. */
export function CleanBackground({ item }: { item: Item }): ReactElement | null {
  const store = useStore();
  const { run, busy } = useCommand();
  const isCleaned = item.originalPhotoId !== null;
  const { data: isOffered } = useQuery({
    queryKey: ['can-clean', item.photoId],
    queryFn: () => canClean(store, item.photoId),
    enabled: !isCleaned && !item.isSample,
    // A photo never changes, and without the model there is simply no offer.
    staleTime: 'static',
    throwOnError: false,
  });
  if (!isCleaned && !isOffered) return null;
  return (
    <Button
      variant="quiet"
      label={isCleaned ? t`Use original photo` : t`Clean background`}
      icon={isCleaned ? Undo2 : WandSparkles}
      busy={busy}
      onPress={() =>
        void run(() => (isCleaned ? restoreOriginalPhoto(store, item.id) : clean(store, item)))
      }
    />
  );
}
