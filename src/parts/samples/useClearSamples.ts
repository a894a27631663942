import { t } from '@lingui/core/macro';

import { readSampleUse, type Clearing, type SampleUse } from '@/data/samples/clear';
import { clearSamples } from '@/data/samples/commands';
import { countOf, quotedNames } from '@/domain/text';
import { resetMemory } from '@/state/reset';
import { useCommand } from '@/state/useCommand';
import { itemName } from '@/text/itemName';
import { ask } from '@/ui/dialog/ask';

const TITLE = 'Clear the samples?';

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

async function askAboutUnmarked({ items, days, collections, mixedDays }: SampleUse) {
  const choice = await ask({
    title: TITLE,
    message: sentences(
      'These samples are from an earlier version, which cannot tell what you did from what it made up.',
      `All ${items.length} go, with any changes and their wears on ${countOf(days, 'day')}.`,
      collections.length > 0 && `They also leave ${quotedNames(collections)}.`,
      mixedDays > 0 &&
        `Your own clothes are in ${mixedDays} of those days. They stay there, unless you clear those days too.`,
    ),
    choices:
      mixedDays > 0
        ? [
            { id: 'all', label: t`Clear` },
            { id: 'with-days', label: t`Clear those days too`, destructive: true },
          ]
        : [{ id: 'all', label: t`Clear` }],
  });
  return choice;
}

/** Null if the user backs out. Nothing is asked when none of their work would go. */
async function askAbout(use: SampleUse): Promise<Clearing | null> {
  if (use.isUnmarked) return askAboutUnmarked(use);
  const { items, days, collections, notes } = use;
  if (items.length + notes === 0) return 'all';
  const choice = await ask({
    title: TITLE,
    message: sentences(
      items.length > 0 && `You have changed or used ${quotedNames(items.map(itemName))}.`,
      days > 0 && `Clearing also removes their wears from ${countOf(days, 'day')} that you logged.`,
      collections.length > 0 && `It takes them out of ${quotedNames(collections)}.`,
      items.length > 0 && 'You can keep them as your own, without their made-up wears.',
      notes > 0 && `Your ${countOf(notes, 'note')} on made-up days will go with those days.`,
    ),
    choices:
      items.length > 0
        ? [
            { id: 'keep-used', label: t`Keep them` },
            { id: 'all', label: t`Clear`, destructive: true },
          ]
        : [{ id: 'all', label: t`Clear`, destructive: true }],
  });
  return choice;
}

/** `clearSamples` gives true once they are gone. */
export function useClearSamples(): { clearSamples: () => Promise<boolean>; busy: boolean } {
  const { run, busy } = useCommand();
  async function clear(): Promise<boolean> {
    const cleared = await run(async (store) => {
      const clearing = await askAbout(await store.read(readSampleUse));
      if (clearing === null) return false;
      await clearSamples(store, clearing);
      resetMemory('samples');
      return true;
    });
    return cleared.ok && cleared.value;
  }
  return { clearSamples: clear, busy };
}
