import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';

import { Bridge } from './bridge';
import { installExpo } from './expo';
import { createRealm, type Realm } from './hermes';
import { EXPO_MODULES, HYBRID_OBJECTS, TURBO_MODULES, type StandIns } from './modules';
import { installNitro } from './nitro';
import type { Phone } from './phone';
import { installScheduler } from './scheduler';
import { installFabric } from './views/fabric';
import { ViewTree } from './views/viewTree';

interface AppRegistry {
  runApplication(name: string, parameters: object): void;
}
type CallableModule = Record<string, (...given: unknown[]) => void>;

const ERROR_LEVEL = 3;
const scripts = new Map<string, Script>();

/** Compiled once, as a phone gets its bytecode ready-made. */
function scriptOf(filename: string): Script {
  if (!scripts.has(filename)) {
    scripts.set(filename, new Script(readFileSync(filename, 'utf8'), { filename }));
  }
  return scripts.get(filename)!;
}

/** An object whose members are made when they are first asked for. */
function onDemand(standIns: StandIns, app: AppProcess) {
  function make(name: string): unknown {
    try {
      return standIns[name]?.(app);
    } catch (error) {
      // Libraries would take this for a module that is not installed.
      app.phone.faults.push(`The stand-in for ${name} failed: ${String(error)}`);
    }
  }
  const made: Record<string, unknown> = {};
  return new Proxy(made, { get: (_, name: string) => (made[name] ??= make(name)) });
}

/** One run of the app, from its launch until it is killed. */
export class AppProcess {
  readonly realm: Realm;
  readonly bridge: Bridge;
  readonly views: ViewTree;
  /** What the system would free when the process ends. */
  readonly cleanups: (() => void)[] = [];
  private readonly callableModules = new Map<string, () => CallableModule>();
  private rootTag = 1;

  constructor(readonly phone: Phone) {
    const fail = (fault: string) => void phone.faults.push(fault);
    this.realm = createRealm(phone.platform, phone.loop);
    this.bridge = new Bridge(this.realm, phone.loop, fail);
    this.views = new ViewTree(this);
    Object.assign(this.realm, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, make: () => CallableModule) =>
        this.callableModules.set(name, make),
      RN$handleException(error: Error) {
        fail(`The app threw: ${error.stack ?? String(error)}`);
        return true;
      },
      nativeLoggingHook(message: string, level: number) {
        if (level >= ERROR_LEVEL) fail(`The app logged an error: ${message}`);
      },
      nativeModuleProxy: onDemand(TURBO_MODULES, this),
    });
    installScheduler(this);
    installFabric(this);
    installExpo(this, onDemand(EXPO_MODULES, this));
    installNitro(this, onDemand(HYBRID_OBJECTS, this));
  }

  start(): void {
    scriptOf(this.phone.bundle.script).runInContext(this.realm);
    this.startSurface();
  }

  /** React starts again from nothing, while the modules and their state live on. */
  restartSurface(): void {
    (this.realm.RN$stopSurface as (rootTag: number) => void)(this.rootTag);
    this.rootTag += 10;
    this.phone.loop.post(() => this.startSurface());
  }

  /** Sends one of React Native's device events. */
  emit(event: string, payload?: unknown): void {
    const emitter = this.callableModules.get('RCTDeviceEventEmitter')!();
    this.bridge.call((...given) => emitter.emit!(...given), event, payload);
  }

  end(): void {
    this.bridge.isOpen = false;
    this.views.release();
    for (const cleanup of this.cleanups) cleanup();
  }

  private startSurface(): void {
    this.views.rootTag = this.rootTag;
    const parameters = { rootTag: this.rootTag, initialProps: {}, fabric: true };
    (this.realm.RN$AppRegistry as AppRegistry).runApplication('main', parameters);
  }
}
