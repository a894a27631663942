import '@shopify/flash-list/jestSetup';

import { router, type Href } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Alert } from 'react-native';

import { createCollection } from '@/data/collections/commands';
import { readItem } from '@/data/items/reads';
import { logOutfit } from '@/data/outfits/commands';
import { addDays } from '@/domain/day';
import { session, startSession } from '@/state/session';
import { todayNow } from '@/state/today';

import { addItem } from '../support/testStore';

// The real routes and React Native's own components, with the phone's twin of every file.
// Only the native modules under the ports are replaced.
jest.mock('@/device/database', () => ({
  openDatabase: async () =>
    jest
      .requireActual<typeof import('../support/nodeDatabase')>('../support/nodeDatabase')
      .openNodeDatabase(),
}));
jest.mock('@/device/photoStore', () => ({
  photoStore: jest
    .requireActual<typeof import('../support/memoryPhotos')>('../support/memoryPhotos')
    .memoryPhotos(),
}));
jest.mock('@/device/photoUri', () => ({
  knownPhotoUri: (id: string) => `file:///${id}.jpg`,
  loadPhotoUri: async (id: string) => `file:///${id}.jpg`,
}));
jest.mock('@/device/launch', () => ({
  readyOffline: async () => {},
  sweepLeftovers: async () => {},
}));
jest.mock('@/device/imaging', () => ({}));
jest.mock('@/device/photoPicker', () => ({}));
jest.mock('@/state/recognition', () => ({
  ...jest.requireActual<object>('@/state/recognition'),
  describePhotos: async () => {},
}));
jest.mock('@/device/keyValueStore', () => {
  const values = new Map<string, string>();
  return {
    keyValueStore: {
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
    },
  };
});
jest.mock('@/device/entitlementService', () =>
  jest.requireActual<object>('@/device/entitlementService.web'),
);
jest.mock('@/state/entitlement', () => ({
  ...jest.requireActual<object>('@/state/entitlement'),
  isPremiumNow: () => true,
  useIsPremium: () => true,
}));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('every screen draws on the phone’s components, and the phone’s own controls work', async () => {
  const complaints = jest.spyOn(console, 'error');
  jest.useFakeTimers();
  await startSession();
  const opened = session.get();
  if (opened.state !== 'ready') throw new Error('The wardrobe did not open.', { cause: opened });
  const { store } = opened;
  const today = todayNow().day;
  const yesterday = addDays(today, -1);
  const shirt = await addItem(store, { name: 'Shirt', color: 'blue', priceCents: 6000 });
  const jeans = await addItem(store, { name: 'Jeans', category: 'bottom' });
  await logOutfit(store, { date: yesterday, note: 'Office', itemIds: [shirt, jeans] }, 'ask');
  const look = await createCollection(store, { kind: 'look', name: 'Monday', itemIds: [shirt] });

  await renderRouter('src/app');
  await press('Start');
  expect(await screen.findAllByTestId('item-tile')).toHaveLength(2);

  const routes: [Href, string | RegExp][] = [
    ['/log', /^Log/],
    ['/calendar', 'Calendar'],
    ['/insights', 'Insights'],
    [`/insights/days/${shirt}`, /./],
    [`/outfit/${yesterday}`, /./],
    ['/declutter', /Declutter/],
    ['/capsule', /Capsule/],
    ['/collections', 'Collections'],
    [`/collections/${look}`, 'Monday'],
    ['/add-many', 'Add many'],
    ['/similar', /own/],
    ['/settings', 'Settings'],
    ['/tags', 'Tags'],
    ['/privacy', 'Privacy'],
    ['/terms', 'Terms'],
    ['/item/new', 'Add item'],
    ['/paywall', /./],
  ];
  for (const [route, title] of routes) {
    await act(() => router.navigate(route));
    expect((await screen.findAllByRole('heading', { name: title }))[0]).toBeOnTheScreen();
    await act(() => router.dismissTo('/'));
  }

  await press(/^Shirt/);
  await press('Edit');
  await press('Purchase date, Choose a date');
  await press('Save');
  await screen.findByTestId('wear-count');
  expect(await store.read((db) => readItem(db, shirt))).toMatchObject({ purchaseDate: today });

  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    const confirm = buttons?.find(({ style }) => style === 'destructive')?.onPress as () => void;
    confirm();
  });
  await press('Delete');
  await screen.findByText('Item deleted');
  expect(await store.read((db) => readItem(db, shirt))).toBeNull();
  expect(complaints.mock.calls.filter(([text]) => !String(text).includes('act('))).toEqual([]);
}, 120_000);
