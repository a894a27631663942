import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from '../../../../scripts/project';
import type { AppProcess } from '../appProcess';
import { coreModule } from '../coreModule';

const FOLDER = join(ROOT, 'node_modules/react-native/ReactCommon/react/featureflags');
const FLAG = /(\w+)\(\) override\s*\{\s*return (true|false|[\d.]+|".*");/g;

/** The flags as React Native's C++ sets them for a stable release. */
export function NativeReactNativeFeatureFlagsCxx(app: AppProcess) {
  const flags = ['Defaults', 'OverridesOSSStable']
    .flatMap((name) => [
      ...readFileSync(join(FOLDER, `ReactNativeFeatureFlags${name}.h`), 'utf8').matchAll(FLAG),
    ])
    .map(([, name, value]) => [name, () => JSON.parse(value!) as unknown] as const);
  const members = Object.fromEntries(flags) as object;
  return coreModule(app, 'featureflags/specs/NativeReactNativeFeatureFlags', members);
}
