import { useState } from 'react';

import { addLine } from '@/data/trips/commands';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';

export interface NewLine {
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  add: () => Promise<void>;
}

/** The line being typed. The screen holds it, so that a look at the outfits does not lose it. */
export function useNewLine(listId: string): NewLine {
  const [text, setText] = useState('');
  const { run, fields } = useCommand(['text']);
  useLeaveGuard(text.trim() !== '');
  const add = async (): Promise<void> => {
    if (text.trim() === '' || !(await run((store) => addLine(store, listId, text))).ok) return;
    // The next line may have been begun meanwhile.
    setText((now) => (now.startsWith(text) ? now.slice(text.length) : now));
  };
  return { text, setText, error: fields.text, add };
}
