import { sendPan } from '../rig/modules/gestureHandler';
import type { Phone, Platform } from '../rig/phone';
import type { SystemScreen, SystemScreenKind } from '../rig/systemScreens';
import { descendants, describeScreen, outline, type Element } from '../rig/views/accessibility';
import { centerOf, scrollToMiddle } from '../rig/views/scrolling';
import { sendTouch, viewAt } from '../rig/views/touch';
import { lineage, type Point, type View } from '../rig/views/view';
import type { App, Stroke, UserFile } from './app';
import { button, describeTarget, dialog, type Target } from './targets';

// All of these pass on the phone's own clock, and cost no real time.
const PATIENCE_MS = 15_000;
const GLANCE_MS = 100;
const PRESS_MS = 50;
/** Longer than the time in which the app takes a second tap for a slip. */
const BETWEEN_TAPS_MS = 1000;

/** Thrown by a check that may still come true. */
class NotYet extends Error {}

function fits(actual: string | undefined, wanted: string | RegExp | undefined, isPart = false) {
  if (wanted === undefined) return true;
  if (actual === undefined) return false;
  if (typeof wanted !== 'string') return wanted.test(actual);
  return isPart ? actual.includes(wanted) : actual === wanted;
}

function matches(element: Element, { role, name, testId, text, checked }: Target): boolean {
  return (
    (Boolean(role ?? name ?? testId) || element.isText === true) &&
    fits(element.role, role) &&
    fits(element.name, name) &&
    fits(element.testId, testId) &&
    fits(element.text, text, true) &&
    (checked === undefined || element.checked === checked)
  );
}

export class PhoneApp implements App {
  readonly platform: Platform;

  constructor(readonly phone: Phone) {
    this.platform = phone.platform;
  }

  async launch(): Promise<void> {
    await this.phone.launch();
    await this.wait(GLANCE_MS);
  }

  wait(milliseconds: number): Promise<void> {
    return this.phone.loop.advance(milliseconds, () => this.phone.faults.length > 0);
  }

  async tap(target: Target): Promise<void> {
    await this.touch(await this.aimAt(target));
  }

  async doubleTap(target: Target): Promise<void> {
    const spot = await this.aimAt(target);
    await this.touch(spot);
    await this.wait(GLANCE_MS);
    await this.touch(spot);
  }

  async slide(target: Target, strokes: readonly Stroke[]): Promise<void> {
    const center = (await this.aimAt(target)) as Point;
    const { loop, app } = this.phone;
    const fingers = (end: 0 | 1) =>
      strokes.map((stroke) => ({ x: center.x + stroke[end].x, y: center.y + stroke[end].y }));
    const view = viewAt(app.views, fingers(0)[0]!)!;
    for (const phase of ['Start', 'Move', 'End'] as const) {
      sendTouch(app.views, view, phase, fingers(phase === 'Start' ? 0 : 1), loop.now);
      await this.wait(PRESS_MS);
    }
  }

  async type(target: Target, text: string): Promise<void> {
    await this.tap(target);
    this.enter((await this.until(() => this.theOnly(target))).view!, text);
    await this.wait(GLANCE_MS);
  }

  async see(target: Target, count?: number): Promise<void> {
    await this.until(() => {
      const { length } = this.find(target);
      if (count === undefined ? length > 0 : length === count) return;
      throw new NotYet(
        `Expected ${count ?? 'some'} with ${describeTarget(target)}, but saw ${length}.`,
      );
    });
  }

  async seeValue(target: Target, value: string): Promise<void> {
    await this.until(() => {
      const actual = this.theOnly(target).value;
      if (actual === value) return;
      throw new NotYet(`Expected “${value}” in ${describeTarget(target)}, but saw “${actual}”.`);
    });
  }

  async seePhoto(target: Target): Promise<void> {
    await this.photoIn(target);
  }

  /** The file that the frontmost image in the target shows. */
  photoIn(target: Target): Promise<Buffer> {
    return this.until(() => {
      const parts = this.find(target).flatMap((each) => [each, ...descendants(each)]);
      const picture = parts.findLast(({ view }) => view?.picture)?.view?.picture;
      if (picture) return picture;
      throw new NotYet(`Expected a photo in ${describeTarget(target)}.`);
    });
  }

  async choose(target: Target, ...files: UserFile[]): Promise<void> {
    await this.tap(target);
    (await this.leave('gallery', 'files')).choose(files);
  }

  async receive(target: Target): Promise<UserFile> {
    await this.tap(target);
    if (this.platform === 'android') await this.tap(button('Share', dialog));
    return (await this.leave('share')).send();
  }

  async denyCamera(): Promise<void> {
    this.phone.camera = 'blocked';
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.phone.store.connection = isOnline ? 'online' : 'offline';
  }

  /** Waits until one of these system screens is in front. */
  systemScreen<Kind extends SystemScreenKind>(...kinds: Kind[]): Promise<SystemScreen<Kind>> {
    return this.until(() => {
      const screen = this.phone.systemScreens.at(-1);
      if (kinds.some((kind) => kind === screen?.kind))
        return screen as unknown as SystemScreen<Kind>;
      throw new NotYet(`Expected the system’s ${kinds.join(' or ')} screen.`);
    });
  }

  /** Waits for a system screen and closes it. The caller then gives its answer. */
  async leave<Kind extends SystemScreenKind>(...kinds: Kind[]): Promise<SystemScreen<Kind>> {
    const screen = await this.systemScreen(...kinds);
    this.phone.close(screen as SystemScreen);
    return screen;
  }

  async drag(target: Target, by: Point): Promise<void> {
    const { app } = this.phone;
    sendPan(app, viewAt(app.views, (await this.aimAt(target)) as Point)!, by);
  }

  async pressBack(): Promise<void> {
    await this.wait(BETWEEN_TAPS_MS);
    this.phone.pressBack();
    await this.wait(GLANCE_MS);
  }

  /** What matches now, without waiting. */
  find(target: Target): Element[] {
    const scopes = target.within ? this.find(target.within) : [describeScreen(this.phone)];
    return [...new Set(scopes.flatMap(descendants))].filter((each) => matches(each, target));
  }

  /** Waits until a finger can reach the target, and gives the spot, or the alert's button. */
  async aimAt(target: Target): Promise<Point | (() => void)> {
    await this.until(() => this.theOnly(target));
    await this.wait(BETWEEN_TAPS_MS);
    return this.until(() => {
      const { view, press, disabled } = this.theOnly(target);
      if (disabled) throw new NotYet(`${describeTarget(target)} is disabled.`);
      if (!view) return press!;
      const { views } = this.phone.app;
      const hit = viewAt(views, centerOf(view));
      if (lineage(hit).includes(view)) return centerOf(view);
      scrollToMiddle(views, view);
      throw new NotYet(`A tap on ${describeTarget(target)} lands on ${hit?.name ?? 'nothing'}.`);
    });
  }

  async touch(spot: Point | (() => void)): Promise<void> {
    if (typeof spot === 'function') return spot();
    const { loop, app, systemScreens } = this.phone;
    const view = systemScreens.length > 0 ? null : viewAt(app.views, spot);
    if (!view) return;
    sendTouch(app.views, view, 'Start', spot, loop.now);
    await this.wait(PRESS_MS);
    sendTouch(app.views, view, 'End', spot, loop.now);
  }

  /** Changes a field's text as the keyboard does: first in the view, and then it tells the app. */
  enter(input: View, text: string): void {
    const { views } = this.phone.app;
    const eventCount = Number(input.props.mostRecentEventCount ?? 0) + 1;
    views.setProps(input, { text });
    views.send(input, 'topChange', { text, eventCount });
  }

  private theOnly(target: Target): Element {
    const found = this.find(target);
    if (found.length === 1) return found[0]!;
    throw new NotYet(`Expected one with ${describeTarget(target)}, but saw ${found.length}.`);
  }

  private async until<T>(check: () => T): Promise<T> {
    for (let waited = 0; ; waited += GLANCE_MS) {
      await this.wait(GLANCE_MS);
      // Later faults mostly follow from the first.
      const [fault] = this.phone.faults.splice(0);
      if (fault) throw new Error(fault);
      try {
        return check();
      } catch (error) {
        if (!(error instanceof NotYet)) throw error;
        if (waited >= PATIENCE_MS) throw new Error(this.explain(error), { cause: error });
      }
    }
  }

  private explain({ message }: NotYet): string {
    const isBlocked = this.phone.app.views.modals.refused.length > 0;
    const note = isBlocked ? ['iOS refused a modal, and its empty view covers the screen.'] : [];
    return [message, ...note, '', 'The screen:', ...outline(describeScreen(this.phone))].join('\n');
  }
}
