import type { Page } from '@playwright/test';

import { button, chooseFiles, photoFile, tiles } from './app';
import type { Say } from './wording';

type Step = (page: Page, say: Say) => Promise<unknown>;

/** Steps that lead to a screen. Those that begin with no `visit` go on from the one before. */
export type Tour = Readonly<Record<string, readonly Step[]>>;

/** Late in a month, so that the calendar is full. */
export const TOUR_TIME = '2026-10-29T08:00:00Z';

const visit =
  (route: string): Step =>
  async (page) => {
    await page.goto(route);
    await page.getByRole('heading').first().waitFor();
  };
const press =
  (name: string): Step =>
  (page, say) =>
    button(page, say(name)).first().click();
const choose =
  (name: string): Step =>
  (page, say) =>
    page.getByRole('radio', { name: say(name) }).click();
const closeSheet: Step = (page) => page.keyboard.press('Escape');
const pickPhoto: Step = async (page, say) =>
  chooseFiles(page, say('Choose from gallery'), await photoFile());
const coat = (page: Page, say: Say) =>
  tiles(page).filter({ has: page.getByText(say('Trench coat')) });
const openCoat: Step = (page, say) => coat(page, say).click();
const trySamples: Step[] = [
  visit('/'),
  press('Start'),
  press('Try a sample wardrobe'),
  (page, say) => coat(page, say).waitFor(),
];

const SHEET =
  'Name,Category,Color,Price\nLinen shirt,top,white,40\nRain coat,outerwear,green,abc\n';
const pickSheet: Step = (page, say) =>
  chooseFiles(page, say('Choose a file'), {
    name: 'closet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SHEET),
  });

export const FIRST_LAUNCH: Tour = {
  onboarding: [visit('/')],
  'empty wardrobe': [press('Start')],
  'empty log': [visit('/log')],
  'empty calendar': [visit('/calendar')],
  'empty insights': [visit('/insights')],
  'no tags': [visit('/tags')],
  'not found': [visit('/nowhere')],
  privacy: [visit('/privacy')],
  terms: [visit('/terms')],
};

/** With the samples, on the free plan. */
export const CATALOGING: Tour = {
  wardrobe: trySamples,
  'color filter': [press('Color')],
  sort: [closeSheet, press('Sort')],
  'grouped wardrobe': [choose('Kind')],
  'more filters': [press('More filters')],
  selecting: [closeSheet, press('Select'), (page) => tiles(page).first().click()],
  'bulk edit': [press('Select all'), press('Edit')],
  'bulk edit of one field': [press('Brand, Mixed')],
  'fields to fill in': [closeSheet, press('Fill in')],
  'filling in': [press('Begin')],
  'free item': [visit('/'), openCoat],
  'one fact': [press('Price, …')],
  availability: [closeSheet, press('Lend, repair or store away')],
  'storing away': [press('Store away')],
  'delete prompt': [closeSheet, press('Delete')],
  'edit item': [closeSheet, press('Edit')],
  'add item with errors': [visit('/item/new'), press('Save')],
  'photo editor': [pickPhoto, press('Rotate and crop')],
  'free insights': [visit('/insights')],
  paywall: [visit('/paywall')],
  settings: [visit('/settings')],
  'delete all data': [press('Delete all data')],
  tags: [visit('/tags')],
  similar: [visit('/similar')],
  verdict: [pickPhoto, (page) => page.getByTestId('verdict').waitFor()],
  spreadsheet: [visit('/import'), pickSheet],
  'waiting list': [
    visit('/add-many'),
    pickPhoto,
    (page) => page.locator('[data-testid="waiting-item"]:not([aria-busy="true"])').waitFor(),
  ],
};

/** With the samples, subscribed. */
export const DRESSING: Tour = {
  log: [...trySamples, visit('/log')],
  'log with an outfit': [(page) => page.getByTestId('suggestion').first().click()],
  'planning tomorrow': [press('Next day')],
  'planned day': [
    press('Save plan'),
    (page) => page.getByTestId('plan').filter({ visible: true }).waitFor(),
  ],
  'note search': [press('Search notes')],
  'month picker': [closeSheet, press('…2026…')],
  'logged day': [visit('/log?date=2026-10-27'), (page) => page.getByTestId('worn').waitFor()],
  calendar: [visit('/calendar?date=2026-10-27')],
  'edit a day': [press('Edit')],
  collections: [visit('/collections')],
  look: [press('…Monday meeting…')],
  'tags of a look': [press('Add tags')],
  canvas: [closeSheet, press('Edit')],
  'pieces of a look': [press('Choose items')],
  trip: [
    visit('/collections'),
    choose('Packing lists'),
    press('…Three days in Lisbon…'),
    (page, say) => button(page, say('Put on the calendar')).waitFor(),
  ],
  'trip details': [press('…Mild, Evening out')],
  'swapping a piece': [closeSheet, press('Swap …')],
  checklist: [closeSheet, choose('Checklist')],
};

/** With the samples, subscribed. */
export const LOOKING_BACK: Tour = {
  item: [...trySamples, openCoat],
  'wear history': [press('Wear history')],
  insights: [visit('/insights')],
  period: [choose('90 days')],
  'dates of a period': [choose('Dates')],
  year: [visit('/year/2026'), (page) => page.getByTestId('year-wears').waitFor()],
  ranking: [visit('/insights/most-worn')],
  declutter: [visit('/declutter')],
  capsule: [visit('/capsule')],
  wishlist: [visit('/wishlist')],
  wish: [press('Dark jeans…')],
  'trying a wish': [press('Try it with your clothes')],
};
