import { types } from 'node:util';

import type { EventLoop } from './eventLoop';
import type { Realm } from './hermes';

type Method = (...given: unknown[]) => unknown;

/** What JavaScript, React and Babel look for on any object. */
const PROBED_EVERYWHERE = ['then', 'toJSON', '$$typeof', '__esModule', 'default'];

export interface Contract {
  /** What the library's native side offers. */
  declared: ReadonlySet<string>;
  /** Those of them that are read, not called. */
  properties?: ReadonlySet<string>;
  /** Declared methods that change nothing a journey can see. */
  ignored?: readonly string[];
  /** Names that the library's own JavaScript looks for, and does without. */
  probed?: readonly string[];
}

/** The boundary between one process's JavaScript and the stand-ins for native code. */
export class Bridge {
  isOpen = true;

  constructor(
    private readonly realm: Realm,
    private readonly loop: EventLoop,
    private readonly fail: (fault: string) => void,
  ) {}

  /** Copies data into the app's realm, where Node's arrays and errors would fail `instanceof`. */
  toApp(value: unknown): unknown {
    const { realm } = this;
    if (typeof value !== 'object' || value === null) return value;
    if (value instanceof Uint8Array) return new realm.Uint8Array(value);
    if (value instanceof ArrayBuffer) return new realm.Uint8Array(new Uint8Array(value)).buffer;
    if (value instanceof Array) return realm.Array.from(value, (each) => this.toApp(each));
    if (value instanceof Error) return Object.assign(new realm.Error(value.message), value);
    if (value instanceof Promise) return this.deliver(value);
    if (Object.getPrototypeOf(value) !== Object.prototype) return value;
    const entries = Object.entries(value).map(([key, each]) => [key, this.toApp(each)]);
    return realm.Object.fromEntries(entries);
  }

  /** Calls into the app on a later turn, unless its process has ended. */
  call<Given extends unknown[]>(callback: (...given: Given) => unknown, ...given: Given): void {
    if (this.isOpen) this.loop.post(() => void callback(...(this.toApp(given) as Given)));
  }

  /**
   * Makes a stand-in, or a class's prototype, fit for the app. Only declared members stay, an
   * `async` method does its work on a later turn, and asking for anything else fails the test.
   */
  expose<T extends object>(name: string, standIn: T, contract: Contract): T {
    const { declared, properties, ignored = [], probed = [] } = contract;
    const members = standIn as Record<string, unknown>;
    for (const key of ignored) members[key] = () => undefined;
    for (const [key, { value }] of Object.entries(Object.getOwnPropertyDescriptors(members))) {
      if (key === 'constructor') continue;
      if (!declared.has(key)) delete members[key];
      else if (typeof value !== 'function') {
        if (value !== undefined) members[key] = this.toApp(value);
      } else if (/^[a-z]/.test(key)) members[key] = this.wrap(value as Method);
    }
    const guard = new Proxy(Object.create(Object.getPrototypeOf(standIn) as object) as object, {
      get: (inherited, key, receiver): unknown => {
        if (typeof key === 'symbol' || key in inherited)
          return Reflect.get(inherited, key, receiver);
        if (probed.includes(key) || PROBED_EVERYWHERE.includes(key)) return undefined;
        const lack = () => this.fail(`${name}.${key} has no stand-in yet.`);
        // Libraries hold on to methods that they never call.
        if (declared.has(key)) return properties?.has(key) ? lack() : lack;
        return this.fail(`The app used ${name}.${key}, which the library does not declare.`);
      },
    });
    return Object.setPrototypeOf(standIn, guard) as T;
  }

  private deliver(promise: Promise<unknown>): Promise<unknown> {
    return new this.realm.Promise((resolve, reject) => {
      promise.then(
        (value) => this.call(resolve, value),
        (error) => this.call(reject, error),
      );
    });
  }

  private wrap(method: Method): Method {
    const isAsync = types.isAsyncFunction(method);
    const invoke = (receiver: unknown, given: unknown[]): unknown => {
      const run = () => method.apply(receiver, given);
      const later = () =>
        new Promise((resolve, reject) => {
          this.loop.post(() => (run() as Promise<unknown>).then(resolve, reject));
        });
      try {
        return this.toApp(isAsync ? later() : run());
      } catch (error) {
        throw this.toApp(error);
      }
    };
    return function (this: unknown, ...given) {
      return invoke(this, given);
    };
  }
}
