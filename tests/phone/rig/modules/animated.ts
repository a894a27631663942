import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';

const SPEC = 'react-native/src/private/specs_DEPRECATED/modules/NativeAnimatedModule.js';

/** Each native animation ends at once. React Native then draws its last value. */
export function NativeAnimatedModule({ bridge }: AppProcess) {
  const declared = turboSpec(SPEC);
  const members = {
    startAnimatingNode: (
      _id: number,
      _node: number,
      { toValue }: { toValue: number },
      onEnd: (result: object) => void,
    ) => bridge.call(onEnd, { finished: true, value: toValue }),
  };
  const ignored = [...declared].filter((name) => !(name in members));
  return bridge.expose('NativeAnimatedModule', members, { declared, ignored });
}
