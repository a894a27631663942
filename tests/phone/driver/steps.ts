// Stretches that many journeys share.
import type { Store } from '@/data/store';

import { exportBytes } from '../../support/backups';
import { garmentScene, type Scene } from '../../support/garmentScenes';
import { testStore } from '../../support/testStore';
import type { App, UserFile } from './app';
import { button, dialog, field, paywall, radio, text, wearCount } from './targets';

type World = Awaited<ReturnType<typeof testStore>>['world'];

export const RED_SHIRT: Scene = { garment: 'tShirt', fill: '#b3202a' };
export const BLUE_PANTS: Scene = { garment: 'pants', fill: '#27477f' };
export const GALLERY = button('Choose from gallery');

export async function photo(scene = RED_SHIRT, name = 'photo.jpg'): Promise<UserFile> {
  return { name, buffer: await garmentScene(scene) };
}

export const textFile = (name: string, content: string): UserFile => ({
  name,
  buffer: Buffer.from(content),
});

/** Opens a fresh install and finishes onboarding. */
export async function start(app: App): Promise<void> {
  await app.launch();
  await app.tap(button('Start'));
  await app.see(text('Add your first item'));
}

/** Goes from the Wardrobe through the form, and back. */
export async function addByForm(app: App, name: string, scene = RED_SHIRT): Promise<void> {
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo(scene));
  await app.tap(radio('Top'));
  await app.type(field('Name'), name);
  await app.tap(button('Save'));
  await app.see(wearCount());
  await app.tap(button('Back'));
}

export async function addTag(app: App, name: string): Promise<void> {
  await app.tap(button('New tag'));
  await app.type(field('Tag name'), name);
  await app.tap(button('Add tag'));
}

/** Goes from the Wardrobe through Settings, and back. */
export async function restore(app: App, backup: UserFile): Promise<void> {
  await app.tap(button('Settings'));
  await app.choose(button('Import backup'), backup);
  await app.tap(button('Import', dialog));
  await app.see(text('Backup restored'));
  await app.tap(button('Back'));
}

/** Opens a fresh install, and restores into it a wardrobe that is built in Node. */
export async function startWith<T>(
  app: App,
  build: (store: Store, world: World) => Promise<T>,
): Promise<T> {
  const { store, world } = await testStore();
  const built = await build(store, world);
  await start(app);
  await restore(app, { name: 'backup.zip', buffer: await exportBytes(store) });
  return built;
}

/** Presses one of the paywall's buttons, and waits for it to go away. */
export async function leavePaywall(app: App, by: string): Promise<void> {
  await app.tap(button(by, paywall));
  await app.see(paywall, 0);
}

/** Goes from the Wardrobe through Settings, and back. */
export async function subscribe(app: App): Promise<void> {
  await app.tap(button('Settings'));
  await app.tap(button('Get Premium'));
  await leavePaywall(app, 'Subscribe');
  await app.tap(button('Back'));
}
