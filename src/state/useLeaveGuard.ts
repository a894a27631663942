import { t } from '@lingui/core/macro';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { ask } from '@/ui/dialog/ask';

/** Asks before a changed form is left. Call the result to leave without asking, after a save. */
export function useLeaveGuard(isChanged: boolean): () => void {
  const [isReleased, setReleased] = useState(false);
  if (isReleased && !isChanged) setReleased(false);

  const stopPreventing = usePreventRemove(isChanged && !isReleased, ({ repeat }) => {
    void ask({
      title: t`Discard your changes?`,
      message: t`What you entered here has not been saved.`,
      choices: [{ id: 'discard', label: t`Discard`, destructive: true }],
      cancelLabel: t`Keep editing`,
    }).then((choice) => {
      if (choice === null) return;
      setReleased(true);
      repeat();
    });
  });
  return () => {
    setReleased(true);
    stopPreventing();
  };
}
