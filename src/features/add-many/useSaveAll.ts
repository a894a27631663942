import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { saveWaiting, type SaveOutcome } from '@/data/waiting/save';
import { FREE_LIMITS } from '@/domain/billing/limits';
import { countOf } from '@/domain/text';
import { requestUnlock } from '@/state/unlock';
import { useCommand } from '@/state/useCommand';
import { ask } from '@/ui/dialog/ask';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { intakeState } from './photoIntake';

const MOST_TAGS_NAMED = 12;

function askAboutTags({ pastTagLimit, extraTags }: SaveOutcome) {
  const named = extraTags.slice(0, MOST_TAGS_NAMED).map((name) => `“${name}”`);
  const others = extraTags.length - named.length;
  const list = `${named.join(', ')}${others > 0 ? ` and ${others} more` : ''}`;
  return ask({
    title: 'Too many tags for the free plan',
    message: `It holds ${FREE_LIMITS.tags} tags, which leaves no room for ${list}. ${countOf(pastTagLimit, 'garment is', 'garments are')} still waiting for that reason.`,
    choices: [
      { id: 'plans', label: t`See plans` },
      { id: 'leave-off', label: t`Save without them` },
    ],
    cancelLabel: 'Keep waiting',
  });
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
      toast(`Saved ${countOf(saved, 'item')}${left > 0 ? `, ${left} still waiting` : ''}`);
    } else if (pastItemLimit + pastTagLimit === 0) {
      toast('Nothing is ready yet. Each garment needs a photo and a category.');
    }
    const { pending, failures } = intakeState.get();
    if (left + pending.length + failures.length === 0) router.dismissTo('/');
  }

  return { saveAll: () => save('wait', 0), busy: command.busy };
}
