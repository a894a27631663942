import { randomUUID } from 'node:crypto';

import type { AppProcess } from './appProcess';
import type { Contract } from './bridge';
import { expoDefinition, expoViewProps } from './declarations';

type Listener = (...given: unknown[]) => void;

export class EventEmitter {
  #listeners = new Map<string, Set<Listener>>();

  addListener(event: string, listener: Listener) {
    this.#listeners.set(event, (this.#listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener): void {
    this.#listeners.get(event)?.delete(listener);
  }

  removeAllListeners(event: string): void {
    this.#listeners.delete(event);
  }

  emit(event: string, ...given: unknown[]): void {
    for (const listener of [...(this.#listeners.get(event) ?? [])]) listener(...given);
  }
}

export class SharedObject extends EventEmitter {
  release(): void {}
}

class SharedRef extends SharedObject {}
class NativeModule extends EventEmitter {}

interface Definition extends Pick<Contract, 'ignored' | 'probed'> {
  /** The package whose Swift or Kotlin declares the module, from the project's root. */
  folder: string;
  members?: object;
  /** Classes whose instances reach the app. */
  classes?: { name: string; prototype: object }[];
}

export function expoModule(app: AppProcess, definition: Definition): EventEmitter {
  const { folder, members = {}, classes = [], ignored, probed } = definition;
  const contract = { ...expoDefinition(folder, app.phone.platform), probed };
  for (const { name, prototype } of classes) app.bridge.expose(name, prototype, contract);
  const module = Object.assign(new NativeModule(), members);
  return app.bridge.expose(folder.split('/').at(-1)!, module, { ...contract, ignored });
}

/** The `expo` global that expo-modules-core installs. */
export function installExpo({ realm, phone }: AppProcess, modules: object): void {
  const imageEvents = ['Load', 'Display', 'Error'].map((name) => [
    `top${name}`,
    { registrationName: `on${name}` },
  ]);
  const expo = {
    EventEmitter,
    SharedObject,
    SharedRef,
    NativeModule,
    modules,
    uuidv4: randomUUID,
    getViewConfig(moduleName: string) {
      if (moduleName !== 'ExpoImage') return null;
      const props = [...expoViewProps('node_modules/expo-image', phone.platform)];
      return {
        validAttributes: Object.fromEntries(props.map((name) => [name, true])),
        directEventTypes: Object.fromEntries(imageEvents) as object,
      };
    },
  };
  Object.assign(realm, { expo });
}
