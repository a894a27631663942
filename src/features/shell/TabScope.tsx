import { useNavigation, useRoute, type NavigationState } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { queryClient } from '@/state/queryClient';
import { onReset } from '@/state/reset';

import { ScreenScope } from './ScreenScope';

interface Navigation {
  getState(): NavigationState;
  getParent(): Navigation;
  setParams(params: Record<string, undefined>): void;
  addListener(event: 'state', listener: () => void): () => void;
}

/**
 * True for one render after the samples go. A tab whose own save led to the paywall has that save
 * to finish, so its turn comes when another screen opens over it.
 */
function useIsStartingAfresh(): boolean {
  const tabs = useNavigation<Navigation>();
  const { key } = useRoute();
  const [isStarting, setStarting] = useState(false);

  useEffect(() => {
    const stack = tabs.getParent();
    const screenAbove = (): string | undefined => stack.getState().routes[1]?.name;
    let isDue = false;
    const stops = [
      onReset((gone) => {
        const { routes, index } = tabs.getState();
        isDue = gone === 'samples' && routes[index]?.key === key && screenAbove() === 'paywall';
        if (gone === 'samples' && !isDue) setStarting(true);
      }),
      stack.addListener('state', () => {
        if (!isDue || (screenAbove() ?? 'paywall') === 'paywall') return;
        isDue = false;
        setStarting(true);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [tabs, key]);

  useEffect(() => {
    if (!isStarting) return;
    // Starting values, such as a draft, must be read again. Their timer would drop them too late.
    queryClient.removeQueries({ type: 'inactive', predicate: ({ gcTime }) => gcTime === 0 });
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the point
    setStarting(false);
  }, [isStarting]);
  return isStarting;
}

interface TabScopeProps {
  title: string;
  children: ReactNode;
}

/** A tab outlives its visits, so it also forgets its link's parameters, and what was about samples. */
export function TabScope({ title, children }: TabScopeProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { params } = useRoute();
  useEffect(() => {
    if (params === undefined) return;
    const blank = Object.fromEntries(Object.keys(params).map((name) => [name, undefined]));
    return onReset((gone) => gone === 'wardrobe' && navigation.setParams(blank));
  }, [navigation, params]);
  return (
    <ScreenScope kind="tab" title={title}>
      {!useIsStartingAfresh() && children}
    </ScreenScope>
  );
}
