import { t } from '@lingui/core/macro';

import { ask } from '@/ui/dialog/ask';

/** Closes a sheet. If something in it has changed, it first offers to `keep` that. */
export async function closeOrKeep(
  isChanged: boolean,
  keep: () => Promise<unknown>,
  close: () => void,
): Promise<void> {
  if (!isChanged) return close();
  const choice = await ask({
    title: t`Keep your changes?`,
    choices: [
      { id: 'keep', label: t`Keep` },
      { id: 'discard', label: t`Discard`, destructive: true },
    ],
  });
  if (choice === 'keep') await keep();
  else if (choice === 'discard') close();
}
