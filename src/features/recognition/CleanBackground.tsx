import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { restoreOriginalPhoto, saveCutOut } from '@/data/recognition/commands';
import { wantsCutOut } from '@/data/recognition/cutOutPhotos';
import type { Store } from '@/data/store';
import { UserError } from '@/domain/errors';
import { isCutOut, type Item } from '@/domain/item/item';
import { cutOutPhoto } from '@/state/cutOuts';
import { analyze } from '@/state/recognition';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';

async function canClean(store: Store, photoId: string): Promise<boolean> {
  const thumb = await store.photos.read(photoId, 'thumb');
  return thumb !== null && (await analyze(thumb))?.outline !== undefined;
}

async function clean(store: Store, item: Item): Promise<void> {
  const cutOut = await cutOutPhoto(store, item.photoId);
  if (!cutOut) throw new UserError({ code: 'photo-not-cleaned' });
  await saveCutOut(store, item, cutOut);
}

/** Goes between a photo and its cut-out, which is offered only where the mask passes the check. */
export function CleanBackground({ item }: { item: Item }): ReactElement | null {
  const store = useStore();
  const { run, busy } = useCommand();
  const isCleaned = isCutOut(item);
  const isComing = useRead(['wants-cut-out', item.id, item.photoId], (db) =>
    wantsCutOut(db, item.id),
  );
  const { data: isOffered } = useQuery({
    queryKey: ['can-clean', item.photoId],
    queryFn: () => canClean(store, item.photoId),
    enabled: !isCleaned && !item.isSample && isComing === false,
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
