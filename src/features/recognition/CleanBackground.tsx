import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement, ReactNode } from 'react';

import { restoreOriginalPhoto, saveCutOut } from '@/data/recognition/commands';
import { wantsCutOut } from '@/data/recognition/cutOutPhotos';
import type { Store } from '@/data/store';
import { UserError } from '@/domain/errors';
import { isCutOut, type Item } from '@/domain/item/item';
import { ActionRow } from '@/parts/ActionRow';
import { cutOutPhoto } from '@/state/cutOuts';
import { analyze } from '@/state/recognition';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { useStore } from '@/state/useStore';
import { List } from '@/ui/Card';

async function canClean(store: Store, photoId: string): Promise<boolean> {
  const thumb = await store.photos.read(photoId, 'thumb');
  return thumb !== null && (await analyze(thumb))?.outline !== undefined;
}

async function clean(store: Store, item: Item): Promise<void> {
  const cutOut = await cutOutPhoto(store, item.photoId);
  if (!cutOut) throw new UserError({ code: 'photo-not-cleaned' });
  await saveCutOut(store, item, cutOut);
}

interface CleanBackgroundProps {
  item: Item;
  onChanged: () => void;
  /** A row to go first while the item shows a cut-out. */
  children: ReactNode;
}

/** Goes between a photo and its cut-out, which is offered only where the mask passes the check. */
export function CleanBackground({
  item,
  onChanged,
  children,
}: CleanBackgroundProps): ReactElement | null {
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

  async function change(): Promise<void> {
    const changed = await run(() =>
      isCleaned ? restoreOriginalPhoto(store, item.id) : clean(store, item),
    );
    if (changed.ok) onChanged();
  }

  return (
    <List>
      {isCleaned && children}
      <ActionRow
        title={isCleaned ? t`Use original photo` : t`Clean background`}
        icon={isCleaned ? Undo2 : WandSparkles}
        busy={busy}
        onPress={change}
      />
    </List>
  );
}
