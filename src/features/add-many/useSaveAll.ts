import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { saveWaiting, type SaveOutcome } from '@/data/waiting/save';
import { FREE_LIMITS } from '@/domain/billing/limits';
import { requestUnlock } from '@/state/unlock';
import { useCommand } from '@/state/useCommand';
import { listWithOthers, sentences } from '@/text/lists';
import { ask } from '@/ui/dialog/ask';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { intakeState } from './photoIntake';

const MOST_TAGS_NAMED = 12;

function askAboutTags({ pastTagLimit, extraTags }: SaveOutcome) {
  const named = extraTags.slice(0, MOST_TAGS_NAMED).map((name) => t`“${name}”`);
  const names = listWithOthers(named, extraTags.length - named.length);
  const limit = FREE_LIMITS.tags;
  return ask({
    title: t`Too many tags for the free plan`,
    message: sentences(
      plural(limit, {
        one: `It holds # tag, which leaves no room for ${names}.`,
        other: `It holds # tags, which leaves no room for ${names}.`,
      }),
      plural(pastTagLimit, {
        one: '# garment is still waiting for that reason.',
        other: '# garments are still waiting for that reason.',
      }),
    ),
    choices: [
      { id: 'plans', label: t`See plans` },
      { id: 'leave-off', label: t`Save without them` },
    ],
    cancelLabel: t`Keep waiting`,
  });
}

function savedText(saved: number, left: number): string {
  return left > 0
    ? plural(saved, {
        one: `Saved # item, ${left} still waiting`,
        other: `Saved # items, ${left} still waiting`,
      })
    : plural(saved, { one: 'Saved # item', other: 'Saved # items' });
}

/** Saves what is complete, then takes the user through each limit that held something back. */
export function useSaveAll(): { saveAll: () => Promise<void>; busy: boolean } {
  const command = useCommand();

  async function save(extraTags: 'wait' | 'leave-off', savedBefore: number): Promise<void> {
    const outcome = await command.run((store) => saveWaiting(store, extraTags));
    if (!outcome.ok) return;
    const { left, pastItemLimit, pastTagLimit } = outcome.value;
    const saved = savedBefore + outcome.value.saved;
    if (pastItemLimit > 0) {
      if (await requestUnlock('items')) return save('wait', saved);
    } else if (pastTagLimit > 0) {
      const choice = await askAboutTags(outcome.value);
      if (choice === 'leave-off') return save('leave-off', saved);
      if (choice === 'plans' && (await requestUnlock('tags'))) return save('wait', saved);
    }

    if (saved > 0) {
      haptics.success();
      toast(savedText(saved, left));
    } else if (pastItemLimit + pastTagLimit === 0) {
      toast(t`Nothing is ready yet. Each garment needs a photo and a category.`);
    }
    const { pending, failures } = intakeState.get();
    if (left + pending.length + failures.length === 0) router.dismissTo('/');
  }

  return { saveAll: () => save('wait', 0), busy: command.busy };
}
