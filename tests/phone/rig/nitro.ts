import { version } from 'react-native-nitro-modules/package.json';

import type { AppProcess } from './appProcess';
import { nitroSpec } from './declarations';

/** Exposes a Nitro object, or the prototype of a class of them. */
export function hybridObject<T extends object>(
  { bridge }: AppProcess,
  [library, name]: [library: string, name: string],
  members: T,
): T {
  return bridge.expose(name, members, nitroSpec(library, name));
}

export function installNitro({ realm }: AppProcess, objects: Record<string, unknown>): void {
  realm.NitroModulesProxy = {
    version,
    createHybridObject(name: string) {
      if (!objects[name]) throw new realm.Error(`The hybrid object ${name} has no stand-in yet.`);
      return objects[name];
    },
    box: (object: unknown) => ({ unbox: () => object }),
  };
}
