import type { AppProcess } from './appProcess';
import { turboSpec } from './declarations';

const SPECS = 'react-native/src/private';
const LISTENING = ['addListener', 'removeListeners'];

/** One of React Native's modules, held to the spec of that name. */
export function coreModule(app: AppProcess, spec: string, members: object, ignored: string[] = []) {
  const path = spec.includes('/') ? spec : `specs_DEPRECATED/modules/Native${spec}`;
  const declared = turboSpec(`${SPECS}/${path}.js`);
  return app.bridge.expose(spec, members, { declared, ignored: [...LISTENING, ...ignored] });
}
