import { MS_PER_DAY } from '@/domain/day';

import type { PhoneApp } from '../driver/phoneApp';
import { leavePaywall, start, subscribe } from '../driver/steps';
import { alert, button, paywall, radio, text } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const plan = (name: string | RegExp) => ({ testId: 'plan-status', text: name });

async function openPaywall(app: PhoneApp): Promise<void> {
  await app.tap(button('Settings'));
  await app.tap(button('Get Premium'));
}

test('a purchase is charged once and finished, and holds offline after a restart', async ({
  app,
}) => {
  const { store } = app.phone;
  await start(app);
  await openPaywall(app);
  await app.see(text('34,99 €', paywall));
  await app.doubleTap(button('Subscribe'));
  await app.see(plan(/Yearly/i));
  expect(store.account.charges).toEqual(['yearly']);
  expect(store.account.live).toMatchObject([{ isFinished: true }]);

  store.connection = 'down';
  await app.launch();
  await app.tap(button('Settings'));
  await app.see(plan(/Yearly/i));
});

test('a cancelled or pending purchase grants nothing until it is approved', async ({ app }) => {
  const { store } = app.phone;
  await start(app);
  await openPaywall(app);
  store.sheet = 'user-cancelled';
  await app.tap(button('Subscribe'));
  await app.see(text(/cancel+ed/i, paywall));
  await app.see(alert(), 0);

  store.sheet = 'wait';
  await app.tap(button('Subscribe'));
  await app.see(text(/waiting|pending/i, paywall));
  await leavePaywall(app, 'Close');
  await app.see(plan('Free plan'));
  store.approve();
  await app.see(plan(/Yearly/i));
});

test('a trial is changed to the yearly plan, and the store ends the old one', async ({ app }) => {
  const { store } = app.phone;
  await start(app);
  await openPaywall(app);
  await app.tap(radio(/^Weekly/));
  await leavePaywall(app, 'Subscribe');
  await app.see(plan(/trial/i));
  expect(store.account.charges).toEqual([]);

  app.phone.openRoute('/paywall');
  await app.tap(radio(/^Yearly/));
  await app.tap(button('Subscribe'));
  await app.see(paywall, 0);
  expect(store.account.live).toMatchObject([{ plan: 'yearly', isFinished: true }]);
});

test('a refunded plan ends when the app comes back to the front', async ({ app }) => {
  await start(app);
  await subscribe(app);
  app.phone.setAppState('background');
  app.phone.store.account.refund();
  app.phone.loop.now += MS_PER_DAY;
  app.phone.setAppState('active');
  await app.tap(button('Settings'));
  await app.see(plan('Free plan'));
});
