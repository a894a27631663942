import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoGlassEffect = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-glass-effect',
    members: { isLiquidGlassAvailable: false, isGlassEffectAPIAvailable: false },
  });
