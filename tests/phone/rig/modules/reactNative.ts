// React Native's own modules that only state facts about the phone, or do what no journey sees.
import { version } from 'react-native/package.json';

import type { AppProcess } from '../appProcess';
import { coreModule } from '../coreModule';
import { fileUri } from '../disk';
import { INSETS, WINDOW } from '../views/view';

const constants = (values: object) => ({ getConstants: () => values });
const suffix = ({ phone }: AppProcess) => (phone.platform === 'ios' ? 'IOS' : 'Android');

export function PlatformConstants(app: AppProcess) {
  const [major, minor, patch] = version.split('.').map(Number);
  const system =
    app.phone.platform === 'ios'
      ? { osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone' }
      : { Version: 35, Release: '15', uiMode: 'normal' };
  const values = { ...system, isTesting: false, reactNativeVersion: { major, minor, patch } };
  return coreModule(app, `PlatformConstants${suffix(app)}`, constants(values));
}

export function DeviceInfo(app: AppProcess) {
  const window = { width: WINDOW.width, height: WINDOW.height, scale: 3, fontScale: 1 };
  return coreModule(app, 'DeviceInfo', constants({ Dimensions: { window, screen: window } }));
}

export function SourceCode(app: AppProcess) {
  const { platform, bundle } = app.phone;
  const scriptURL = platform === 'ios' ? fileUri(bundle.script) : 'assets://index.android.bundle';
  return coreModule(app, 'SourceCode', constants({ scriptURL }));
}

export const AppState = (app: AppProcess) =>
  coreModule(app, 'AppState', {
    getConstants: () => ({ initialAppState: app.phone.appState }),
    getCurrentAppState: (answer: (state: object) => void) =>
      app.bridge.call(answer, { app_state: app.phone.appState }),
  });

export const I18nManager = (app: AppProcess) =>
  coreModule(app, 'I18nManager', constants({ isRTL: false, doLeftAndRightSwapInRTL: true }));

export const Appearance = (app: AppProcess) =>
  coreModule(app, 'Appearance', { getColorScheme: () => 'light' });

export const StatusBarManager = (app: AppProcess) =>
  coreModule(app, `StatusBarManager${suffix(app)}`, constants({ HEIGHT: INSETS.top }), [
    'setStyle',
    'setHidden',
    'setColor',
    'setTranslucent',
  ]);

function accessibility(app: AppProcess, spec: string, questions: string[]) {
  const no = (answer: (isOn: boolean) => void) => app.bridge.call(answer, false);
  const members = Object.fromEntries(questions.map((question) => [question, no]));
  return coreModule(app, spec, members, [
    'announceForAccessibility',
    'announceForAccessibilityWithOptions',
  ]);
}

export const AccessibilityManager = (app: AppProcess) =>
  accessibility(app, 'AccessibilityManager', [
    'getCurrentReduceMotionState',
    'getCurrentVoiceOverState',
  ]);

export const AccessibilityInfo = (app: AppProcess) =>
  accessibility(app, 'AccessibilityInfo', ['isReduceMotionEnabled', 'isTouchExplorationEnabled']);

export const KeyboardObserver = (app: AppProcess) => coreModule(app, 'KeyboardObserver', {});

export const ImageLoader = (app: AppProcess) => coreModule(app, `ImageLoader${suffix(app)}`, {});

export const SoundManager = (app: AppProcess) =>
  coreModule(app, 'SoundManager', {}, ['playTouchSound']);

/** The back button leaves the app when nothing in it takes the press. */
export const DeviceEventManager = (app: AppProcess) =>
  coreModule(app, 'DeviceEventManager', {
    invokeDefaultBackPressHandler: () => app.phone.setAppState('background'),
  });

export const ExceptionsManager = (app: AppProcess) =>
  coreModule(app, 'ExceptionsManager', {
    reportException: ({ message }: { message: string }) =>
      void app.phone.faults.push(`The app threw: ${message}`),
  });

export const NativeMicrotasksCxx = (app: AppProcess) =>
  coreModule(app, 'webapis/microtasks/specs/NativeMicrotasks', { queueMicrotask });

export const NativePerformanceCxx = (app: AppProcess) =>
  coreModule(app, 'webapis/performance/specs/NativePerformance', {
    now: app.realm.nativePerformanceNow,
    timeOrigin: () => 0,
  });

export const NativeIdleCallbacksCxx = (app: AppProcess) =>
  coreModule(app, 'webapis/idlecallbacks/specs/NativeIdleCallbacks', {
    requestIdleCallback: (callback: IdleRequestCallback) =>
      app.realm.setTimeout(() => callback({ didTimeout: false, timeRemaining: () => 50 }), 1),
    cancelIdleCallback: (id: number) => app.realm.clearTimeout(id),
  });
