import fc from 'fast-check';

import { GRACE_DAYS } from '@/domain/billing/entitlement';

import { DAY } from './fakeAccount';
import { FakeIap, type PhonePlatform } from './fakeIap';
import { launch, settle } from './phone';

jest.useFakeTimers();

const GRACE = GRACE_DAYS * DAY;
const HOUR = DAY / 24;

const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 9 * 24 }) }) },
  { weight: 2, arbitrary: fc.record({ buy: fc.constantFrom('weekly', 'weekly', 'yearly') }) },
  { weight: 3, arbitrary: fc.record({ go: fc.constantFrom('online', 'offline', 'down') }) },
  { weight: 2, arbitrary: fc.record({ turnBack: fc.integer({ min: 1, max: 400 }) }) },
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constantFrom('foreground', 'relaunch', 'cancel', 'refund', 'correct clock'),
    }),
  },
);
type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

/** Plays the steps, checking after each one, and counts the situations that it met. */
async function play(platform: PhonePlatform, steps: Step[], met: Set<string>) {
  const iap = new FakeIap(platform);
  const { account } = iap;
  let app = await launch(iap);
  /** The true end of the last period that the store could have told the app about. */
  let paidUntil = -Infinity;
  let toldOfEnd = false;
  let boughtBlind = false;

  const hear = () => {
    if (iap.connection !== 'online') return;
    paidUntil = account.live[0]?.expiresAt ?? paidUntil;
    toldOfEnd = account.live.length === 0;
  };
  const verify = async () => {
    const queries = iap.queries;
    await app.cache.tick();
    if (iap.queries > queries) hear();
    const { isPremium } = app.cache.current();
    const isPayer = account.live.length > 0;
    const clock = iap.clockOffset < 0 ? 'turned back' : 'right';
    if (isPayer && (iap.connection === 'online' || account.now < paidUntil + GRACE)) {
      expect(isPremium).toBe(true);
      if (account.now > paidUntil) met.add(`payer in grace, clock ${clock}`);
    }
    // Play cannot be asked whether a purchase made under a wrong clock began with a trial.
    const slack = platform === 'android' && boughtBlind ? 4 * DAY : 0;
    if (toldOfEnd) expect(isPremium).toBe(false);
    if (account.now >= paidUntil + GRACE + slack) {
      expect(isPremium).toBe(false);
      if (!isPayer && !toldOfEnd && paidUntil > 0) met.add(`lapse unheard, clock ${clock}`);
    }
  };

  for (const next of steps) {
    if ('wait' in next) {
      for (let left = next.wait; left > 0; left -= 12) {
        account.advance(Math.min(left, 12) * HOUR);
        await verify();
      }
    } else if ('buy' in next) {
      if (account.live[0]?.plan === 'yearly' || account.live[0]?.plan === next.buy) continue;
      const outcome = await app.service.purchase(next.buy).catch(() => 'unreachable');
      expect(outcome).toBe(iap.connection === 'online' ? 'purchased' : 'unreachable');
      if (outcome === 'purchased') boughtBlind = iap.clockOffset !== 0;
      await settle();
      hear();
    } else if ('go' in next) iap.connection = next.go;
    else if ('turnBack' in next) iap.clockOffset -= next.turnBack * DAY;
    else if (next.act === 'correct clock') iap.clockOffset = 0;
    else if (next.act === 'cancel' || next.act === 'refund') account[next.act]();
    else {
      if (next.act === 'relaunch') app = await launch(iap, app.storage);
      else await app.cache.recheck();
      hear();
    }
    await verify();
  }
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a payer is never locked out within grace, and a lapsed plan does not outlive it', async () => {
    const met = new Set<string>();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) =>
        play(platform, steps, met),
      ),
      { numRuns: 200 },
    );
    expect([...met].sort()).toEqual([
      'lapse unheard, clock right',
      'lapse unheard, clock turned back',
      'payer in grace, clock right',
      'payer in grace, clock turned back',
    ]);
  });

  test('a clock that ran ahead and was corrected costs a payer nothing once the store answers', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('weekly', 'yearly'),
        fc.integer({ min: 1, max: 4000 }),
        fc.constantFrom('online', 'down'),
        async (plan, daysAhead, connection) => {
          const iap = new FakeIap(platform);
          const { service, cache } = await launch(iap);
          await service.purchase(plan);
          iap.connection = connection;
          iap.clockOffset = daysAhead * DAY;
          await cache.recheck();
          iap.connection = 'online';
          iap.clockOffset = 0;
          for (let day = 0; day < 10; day++) {
            await cache.recheck();
            expect(cache.current().isPremium).toBe(true);
            iap.account.advance(DAY);
          }
        },
      ),
    ));
});
