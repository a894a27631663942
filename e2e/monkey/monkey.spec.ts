// Taps, taps twice, types, leaves and reloads at random, and reads the database after each step.
// SEED=N runs one other walk, and STEPS=N a longer one.
import type { Page } from '@playwright/test';

import { createCollection } from '@/data/collections/commands';
import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { addDays, MS_PER_DAY } from '@/domain/day';
import { seededRandom } from '@/domain/seededRandom';

import { setPlan } from '../../scripts/harness/plan';
import { settled } from '../../scripts/harness/samples';
import { expect, photoFile, test } from '../support/app';
import { TODAY } from '../support/outfits';
import { seed, seedItem } from '../support/seed';
import { storedRows } from '../support/storedRows';
import { tapTwice } from '../support/taps';
import { CONTROLS, controlsInFront, type Control } from './controls';
import { effectsAskedBy, effectsBetween } from './effects';

const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3];
const STEPS = Number(process.env.STEPS ?? 60);
const STEPS_PER_ERRAND = 6;
const TEXTS = ['wedding', '12', 'shirt', ''];

async function fillWardrobe(store: Store, world: { now: number }): Promise<string[]> {
  const tagIds = [await createTag(store, 'Work')];
  const ids = [];
  world.now -= 400 * MS_PER_DAY;
  for (const category of ['top', 'bottom', 'top', 'shoes', 'dress', 'bottom', 'bag'] as const) {
    ids.push(await seedItem(store, { category, name: `Piece ${ids.length}`, tagIds }));
  }
  world.now += 400 * MS_PER_DAY;
  for (const daysAgo of [1, 2, 5]) {
    await logOutfit(
      store,
      { date: addDays(TODAY, -daysAgo), note: 'Out', itemIds: ids.slice(0, 2) },
      'ask',
    );
  }
  await createCollection(store, { kind: 'look', name: 'Friday', itemIds: ids.slice(1, 4) });
  return ids;
}

async function untilIdle(page: Page): Promise<void> {
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  await settled(page, 150);
}

for (const number of SEEDS) {
  test(`monkey ${number}: nothing is stored that the step did not ask for`, async ({ page }) => {
    test.setTimeout(STEPS * 6000);
    const random = seededRandom(number);
    const oneOf = <T>(choices: readonly T[]): T => choices[Math.floor(random() * choices.length)]!;
    await page.clock.setFixedTime(`${TODAY}T12:00:00Z`);
    await setPlan(page, 'subscribed');
    const ids = await seed(page, fillWardrobe);
    const errands = [
      ...['/', '/log', '/item/new', '/add-many', '/declutter', '/tags', '/collections'],
      `/calendar?date=${addDays(TODAY, -1)}`,
      ...ids.slice(0, 3).flatMap((id) => [`/item/${id}`, `/item/${id}/edit`]),
    ];
    const photo = await photoFile();
    page.on('dialog', (dialog) => void dialog.accept());
    page.on('filechooser', (chooser) => void chooser.setFiles(photo).catch(() => undefined));

    async function use({ index, isField }: Control): Promise<string> {
      const control = page.locator(CONTROLS).nth(index);
      if (isField) return control.fill(oneOf(TEXTS)).then(() => 'typed in');
      const manner = oneOf(['once', 'once', 'twice', 'twice', 'twice', 'and left', 'and reloaded']);
      if (manner === 'twice') await tapTwice(page, control, oneOf([0, 150, 400, 700]));
      else await control.click();
      if (manner === 'and left') await page.goto(oneOf(errands));
      if (manner === 'and reloaded') await page.reload();
      return `tapped ${manner}`;
    }

    const steps: string[] = [];
    let rows = await storedRows(page);
    // A request stands until something is stored or one more step is done, since a write can lag.
    let lagging: RegExp[] = [];
    let writes = 0;
    for (let step = 0; step < STEPS; step++) {
      if (step % STEPS_PER_ERRAND === 0) await page.goto(oneOf(errands));
      await untilIdle(page);
      const controls = await controlsInFront(page);
      const writing = controls.filter(({ place }) => effectsAskedBy(place).length > 0);
      const control = oneOf(writing.length > 0 && random() < 0.45 ? writing : controls);
      steps.push(`${await use(control)}: ${control.place}`);
      await untilIdle(page);

      const now = await storedRows(page);
      const effects = effectsBetween(rows, now);
      const asked = effectsAskedBy(control.place);
      const unasked = effects.filter(
        (effect) => ![...asked, ...lagging].some((kind) => kind.test(effect)),
      );
      expect(unasked, steps.join('\n')).toEqual([]);
      if (control.place.startsWith('/item/new')) {
        expect(now.items!.length - rows.items!.length, steps.join('\n')).toBeLessThanOrEqual(1);
      }
      lagging = effects.length === 0 ? asked : [];
      writes += Math.sign(effects.length);
      rows = now;
    }
    expect(writes, 'The walk stored nothing, so it showed nothing.').toBeGreaterThan(0);
  });
}
