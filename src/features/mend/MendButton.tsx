import { t } from '@lingui/core/macro';
import Brush from 'lucide-react-native/icons/brush';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { toast } from '@/ui/toast';

import { MendEditor } from './MendEditor';
import { openMending, type Mending } from './mending';

/** For an item that shows a cut-out. */
export function MendButton({ item }: { item: Item }): ReactElement {
  const { run, busy } = useCommand();
  const [mending, setMending] = useState<Mending | null>(null);

  async function open(): Promise<void> {
    const opened = await run((store) => openMending(store, item));
    if (!opened.ok) return;
    setMending(opened.value);
    if (opened.value) return;
    toast(t`No clear outline was found in the original photo, so there is no edge to mend.`, {
      error: true,
    });
  }

  return (
    <>
      <Button label={t`Mend edge`} variant="quiet" icon={Brush} busy={busy} onPress={open} />
      {mending && <MendEditor mending={mending} onClose={() => setMending(null)} />}
    </>
  );
}
