import { t } from '@lingui/core/macro';
import Brush from 'lucide-react-native/icons/brush';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ActionRow } from '@/parts/ActionRow';
import { useCommand } from '@/state/useCommand';
import { toast } from '@/ui/toast';

import { MendEditor } from './MendEditor';
import { openMending, type Mending } from './mending';

interface MendRowProps {
  item: Item;
  onMended: () => void;
}

/** For an item that shows a cut-out. */
export function MendRow({ item, onMended }: MendRowProps): ReactElement {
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
      <ActionRow title={t`Mend edge`} icon={Brush} busy={busy} onPress={open} />
      {mending && (
        <MendEditor mending={mending} onSaved={onMended} onClose={() => setMending(null)} />
      )}
    </>
  );
}
