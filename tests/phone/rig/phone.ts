import { phoneBundle, type PhoneBundle } from '../../../scripts/phone/bundles';
import { START } from '../../billing/fakeAccount';
import { FakeIap, type PhonePlatform } from '../../billing/fakeIap';
import { AppProcess } from './appProcess';
import { Disk } from './disk';
import { EventLoop } from './eventLoop';
import type { SystemScreen } from './systemScreens';
import { loadLayoutEngine } from './views/layout';

export type Platform = PhonePlatform;

/** On Android these are activities of their own, which send the app to the background. */
const isActivity = ({ kind }: SystemScreen) => kind !== 'alert';

/** A phone with the release bundle installed. What it holds outlives the app's process. */
export class Phone {
  readonly bundle: PhoneBundle;
  readonly disk: Disk;
  readonly loop: EventLoop;
  readonly store: FakeIap;
  /** Whatever the app threw, logged as an error or asked of native code in vain. */
  readonly faults: string[] = [];
  /** Addresses that the app handed to the system. Its page in Settings is `app-settings:`. */
  readonly openedLinks: string[] = [];
  /** How many decoded images the app has not yet disposed of. */
  liveBitmaps = 0;
  camera: 'granted' | 'denied' | 'blocked' | 'unavailable' = 'granted';
  locale = { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' };
  appState: 'active' | 'background' = 'active';
  /** The last one is in front. */
  systemScreens: SystemScreen[] = [];
  private running: AppProcess | null = null;

  constructor(
    readonly platform: Platform,
    now = START,
  ) {
    this.bundle = phoneBundle(platform);
    this.loop = new EventLoop(now);
    this.disk = new Disk(platform, this.loop);
    this.store = new FakeIap(platform);
  }

  get app(): AppProcess {
    if (!this.running) throw new Error('The app is not running.');
    return this.running;
  }

  /** Starts a new process, after killing any that runs. */
  async launch(): Promise<void> {
    await loadLayoutEngine();
    this.kill();
    this.systemScreens = [];
    this.appState = 'active';
    this.running = new AppProcess(this);
    this.running.start();
  }

  /** The app gets no warning, and its unfinished native work is never done. */
  kill(): void {
    this.running?.end();
    this.running = null;
    this.liveBitmaps = 0;
    this.loop.clear();
    this.store.quit();
  }

  /** Android destroys an activity that is out of sight, and makes a new one on the way back. */
  recreateActivity(): void {
    this.app.restartSurface();
  }

  setAppState(state: Phone['appState']): void {
    this.appState = state;
    this.running?.emit('appStateDidChange', { app_state: state });
  }

  /** Opens one of the app's routes, as a link from elsewhere does. */
  openRoute(route: string): void {
    this.app.emit('url', { url: `wardrobe-inventory:/${route}` });
  }

  /** Android's back button or gesture. */
  pressBack(): void {
    const screen = this.systemScreens.at(-1);
    const dialog = this.app.views.modals.front;
    if (screen) this.close(screen).cancel();
    else if (dialog) this.app.views.send(dialog, 'topRequestClose');
    else this.app.emit('hardwareBackPress', { timeStamp: this.loop.now });
  }

  show(screen: SystemScreen): void {
    this.systemScreens.push(screen);
    if (this.platform === 'android' && isActivity(screen)) this.setAppState('background');
  }

  /** Takes a system screen away, and gives it back to be answered. */
  close<Screen extends SystemScreen>(screen: Screen): Screen {
    this.systemScreens = this.systemScreens.filter((other) => other !== screen);
    if (this.platform === 'android' && isActivity(screen)) this.setAppState('active');
    return screen;
  }

  discard(): void {
    this.kill();
    this.disk.erase();
  }
}
