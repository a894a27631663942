import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoSplashScreen = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-splash-screen',
    members: {
      async preventAutoHideAsync() {},
      async internalPreventAutoHideAsync() {},
      async internalMaybeHideAsync() {},
    },
    ignored: ['hide'],
  });
