import { plural, t } from '@lingui/core/macro';

import { readSampleUse, type Clearing, type SampleUse } from '@/data/samples/clear';
import { clearSamples } from '@/data/samples/commands';
import { resetMemory } from '@/state/reset';
import { useCommand } from '@/state/useCommand';
import { quotedCollections } from '@/text/collectionName';
import { itemName } from '@/text/itemName';
import { quotedNames, sentences } from '@/text/lists';
import { ask } from '@/ui/dialog/ask';

async function askAboutUnmarked({ items, days, collections, mixedDays }: SampleUse) {
  const [count, names] = [items.length, quotedCollections(collections)];
  const choice = await ask({
    title: t`Clear the samples?`,
    message: sentences(
      t`These samples are from an earlier version, which cannot tell what you did from what it made up.`,
      t`All ${count} go, with any changes and their wears on ${plural(days, { one: '# day', other: '# days' })}.`,
      collections.length > 0 && t`They also leave ${names}.`,
      mixedDays > 0 &&
        t`Your own clothes are in ${mixedDays} of those days. They stay there, unless you clear those days too.`,
    ),
    choices:
      mixedDays > 0
        ? [
            { id: 'all', label: t({ message: 'Clear', context: 'remove the samples' }) },
            { id: 'with-days', label: t`Clear those days too`, destructive: true },
          ]
        : [{ id: 'all', label: t({ message: 'Clear', context: 'remove the samples' }) }],
  });
  return choice;
}

/** Null if the user backs out. Nothing is asked when none of their work would go. */
async function askAbout(use: SampleUse): Promise<Clearing | null> {
  if (use.isUnmarked) return askAboutUnmarked(use);
  const { items, days, collections, notes } = use;
  if (items.length + notes === 0) return 'all';
  const [itemNames, collectionNames] = [
    quotedNames(items.map(itemName)),
    quotedCollections(collections),
  ];
  const choice = await ask({
    title: t`Clear the samples?`,
    message: sentences(
      items.length > 0 && t`You have changed or used ${itemNames}.`,
      days > 0 &&
        t`Clearing also removes their wears from ${plural(days, { one: '# day', other: '# days' })} that you logged.`,
      collections.length > 0 && t`It takes them out of ${collectionNames}.`,
      items.length > 0 && t`You can keep them as your own, without their made-up wears.`,
      notes > 0 &&
        plural(notes, {
          one: 'Your # note on made-up days will go with those days.',
          other: 'Your # notes on made-up days will go with those days.',
        }),
    ),
    choices:
      items.length > 0
        ? [
            { id: 'keep-used', label: t`Keep them` },
            {
              id: 'all',
              label: t({ message: 'Clear', context: 'remove the samples' }),
              destructive: true,
            },
          ]
        : [
            {
              id: 'all',
              label: t({ message: 'Clear', context: 'remove the samples' }),
              destructive: true,
            },
          ],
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
