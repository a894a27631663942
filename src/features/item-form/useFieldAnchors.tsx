import { useEffect, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScrollHandle } from '@/ui/Screen';
import { space } from '@/ui/theme';

interface FieldAnchors {
  setScrollView: (view: ScrollHandle | null) => void;
  /** Marks a field, which must be a direct child of the scroll view. */
  anchor: (field: string, content: ReactElement) => ReactElement;
  scrollToFirst: (fields: readonly string[]) => void;
}

function createAnchors(): FieldAnchors {
  let scrollView: ScrollHandle | null = null;
  const views = new Map<string, ComponentRef<typeof View> | null>();
  return {
    setScrollView: (view) => void (scrollView = view),
    anchor: (field, content) => (
      <View collapsable={false} ref={(view) => void views.set(field, view)}>
        {content}
      </View>
    ),
    scrollToFirst(fields) {
      const first = [...views].find(([field]) => fields.includes(field));
      first?.[1]?.measure((_, y) => scrollView?.scrollTo({ y: y - space.lg, animated: false }));
    },
  };
}

/** Brings the first bad field into view, since Save stays put while the form scrolls. */
export function useFieldAnchors(): FieldAnchors {
  const [anchors] = useState(createAnchors);
  const [fields, scrollToFirst] = useState<readonly string[]>([]);
  // A field under "More details" is drawn only along with its error.
  useEffect(() => anchors.scrollToFirst(fields), [anchors, fields]);
  return { ...anchors, scrollToFirst };
}
