import { useNavigation, useRoute } from 'expo-router';
import { Fragment, useEffect, useReducer, type ReactElement, type ReactNode } from 'react';

import { onReset } from '@/state/reset';

import { ScreenScope } from './ScreenScope';

interface TabNavigation {
  setParams(params: Record<string, undefined>): void;
  getParent(): {
    getState(): { routes: { name: string }[] };
    addListener(event: 'state', listener: () => void): () => void;
  };
}

/** Counts the clearings of samples. One made for a tab's own save counts once the user moves on. */
function useClearings(): number {
  const navigation = useNavigation<TabNavigation>();
  const [count, add] = useReducer((before: number) => before + 1, 0);
  useEffect(() => {
    const stack = navigation.getParent();
    const screenAbove = (): string | undefined => stack.getState().routes[1]?.name;
    let isOwed = false;
    const stops = [
      onReset((gone) => {
        isOwed = gone === 'samples' && screenAbove() === 'paywall';
        if (gone === 'samples' && !isOwed) add();
      }),
      stack.addListener('state', () => {
        if (!isOwed || (screenAbove() ?? 'paywall') === 'paywall') return;
        isOwed = false;
        add();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return count;
}

/** A tab outlives its visits, so it also forgets its link's parameters, and what was about samples. */
export function TabScope({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation<TabNavigation>();
  const { params } = useRoute();
  useEffect(() => {
    if (params === undefined) return;
    const blank = Object.fromEntries(Object.keys(params).map((name) => [name, undefined]));
    return onReset((gone) => gone === 'wardrobe' && navigation.setParams(blank));
  }, [navigation, params]);
  return (
    <ScreenScope kind="tab" title={title}>
      <Fragment key={useClearings()}>{children}</Fragment>
    </ScreenScope>
  );
}
