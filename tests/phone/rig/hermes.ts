import { constants, createContext, runInContext } from 'node:vm';

import type { EventLoop, Task } from './eventLoop';
import type { Platform } from './phone';

export type Realm = typeof globalThis & Record<string, unknown>;

const FRAME_MS = 16;
const MISSING = [
  'WebAssembly',
  'SharedArrayBuffer',
  'Atomics',
  'Iterator',
  'console',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Object.getPrototypeOf(Uint8Array).prototype.toSorted',
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (name) => `Intl.${name}`,
  ),
  ...'drop every filter find flatMap forEach map reduce some take toArray'
    .split(' ')
    .map((helper) => `Object.getPrototypeOf(Object.getPrototypeOf([].keys())).${helper}`),
];
const MISSING_ON_IOS = ['Intl.NumberFormat.prototype.formatToParts'];

function installClock(realm: Realm, loop: EventLoop): void {
  const bootedAt = loop.now;
  realm.nativePerformanceNow = () => loop.now - bootedAt;
  realm.Date.now = () => loop.now;
  realm.Date = new Proxy(realm.Date, {
    construct: (Date, given, target) =>
      Reflect.construct(Date, given.length > 0 ? given : [loop.now], target) as object,
  });
}

function installTimers(realm: Realm, loop: EventLoop): void {
  const timers = new Map<number, Task>();
  let lastId = 0;
  const start =
    (repeats: boolean) =>
    (callback: (...given: unknown[]) => void, delay = 0, ...given: unknown[]) => {
      const id = ++lastId;
      const schedule = () => timers.set(id, loop.post(fire, Math.max(Math.ceil(delay) || 0, 0)));
      const fire = () => {
        if (repeats) schedule();
        else timers.delete(id);
        callback(...given);
      };
      schedule();
      return id;
    };
  const clear = (id: number) => {
    loop.cancel(timers.get(id));
    timers.delete(id);
  };
  Object.assign(realm, {
    setTimeout: start(false),
    setInterval: start(true),
    requestAnimationFrame: (callback: (time: number) => void) =>
      start(false)(() => callback(realm.performance.now()), FRAME_MS),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  });
}

/** A new JavaScript world with what Hermes and React Native's host provide, and nothing of Node. */
export function createRealm(platform: Platform, loop: EventLoop): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  for (const path of [...MISSING, ...(platform === 'ios' ? MISSING_ON_IOS : [])]) {
    runInContext(`delete globalThis.${path}`, realm);
  }
  installClock(realm, loop);
  installTimers(realm, loop);
  return Object.assign(realm, {
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    atob,
    btoa,
    TextDecoder,
    TextEncoder: class extends TextEncoder {
      override encode = (text?: string) => new realm.Uint8Array(super.encode(text));
    },
  });
}
