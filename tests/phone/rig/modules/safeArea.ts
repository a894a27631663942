import type { AppProcess } from '../appProcess';
import { turboSpec } from '../declarations';
import { INSETS, WINDOW } from '../views/view';

export const RNCSafeAreaContext = ({ bridge }: AppProcess) =>
  bridge.expose(
    'RNCSafeAreaContext',
    { getConstants: () => ({ initialWindowMetrics: { insets: INSETS, frame: WINDOW } }) },
    { declared: turboSpec('react-native-safe-area-context/src/specs/NativeSafeAreaContext.ts') },
  );
