import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { createLook } from '@/data/collections/looks';
import { label } from '@/text/label';

import { KINDS } from '../kinds';
import { MissingCollection } from '../MissingCollection';
import { LookEditor } from './LookEditor';
import { useStartingLook } from './useStartingLook';

const BLANK = { itemIds: [], arrangement: {}, tagIds: [] };

/** With `from`, it starts as a duplicate of that look. */
export function NewLookScreen(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const source = useStartingLook(from);
  const start = from === undefined ? BLANK : source;
  if (!start) return <MissingCollection isGone={start === null} />;
  return (
    <LookEditor
      title={label(KINDS.look.create)}
      draftKey={from === undefined ? 'new' : `copy ${from}`}
      start={start}
      save={(store, look) => createLook(store, look, start.tagIds)}
      onSaved={(id) => router.replace(`/collections/${id}`)}
    />
  );
}
