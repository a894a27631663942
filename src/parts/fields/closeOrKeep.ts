import { ask } from '@/ui/dialog/ask';

/** Closes a sheet. If something in it has changed, it first offers to `keep` that. */
export async function closeOrKeep(
  isChanged: boolean,
  keep: () => Promise<unknown>,
  close: () => void,
): Promise<void> {
  if (!isChanged) return close();
  const choice = await ask({
    title: 'Keep your changes?',
    choices: ['Keep', 'Discard'],
    destructive: 'Discard',
  });
  if (choice === 'Keep') await keep();
  else if (choice === 'Discard') close();
}
