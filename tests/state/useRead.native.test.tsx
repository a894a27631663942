import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { PausedBehind } from '@/features/shell/PausedBehind';
import { followCommits, queryClient } from '@/state/queryClient';
import { useRead } from '@/state/useRead';
import { StoreContext } from '@/state/useStore';

import { testStore } from '../support/testStore';

let mockIsFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockIsFocused }));

const AN_HOUR_MS = 3_600_000;

test('an answer stays while its screen waits behind another, and goes after the screen', async () => {
  const { store } = await testStore();
  followCommits(store);
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={store}>
        <PausedBehind>{children}</PausedBehind>
      </StoreContext>
    </QueryClientProvider>
  );
  let reads = 0;
  const screen = await renderHook(() => useRead(['count'], async () => ++reads), { wrapper });
  const focus = async (isFocused: boolean) => {
    mockIsFocused = isFocused;
    await screen.rerender({});
    await act(() => store.caughtUp());
  };
  await focus(true);

  await focus(false);
  await act(() => store.write(async () => undefined));
  jest.advanceTimersByTime(AN_HOUR_MS);
  await focus(false);
  expect([screen.result.current, reads]).toEqual([1, 1]);

  await focus(true);
  expect(screen.result.current).toBe(2);

  await screen.unmount();
  jest.advanceTimersByTime(AN_HOUR_MS);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
