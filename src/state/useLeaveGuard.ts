import { usePreventRemove } from 'expo-router';

import { ask } from '@/ui/dialog/ask';

/** Asks before a changed form is left. Call the result to leave without asking, after a save. */
export function useLeaveGuard(isChanged: boolean): () => void {
  return usePreventRemove(isChanged, ({ repeat }) => {
    void ask({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      choices: ['Discard'],
      destructive: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((choice) => choice && repeat());
  });
}
