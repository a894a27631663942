import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoHaptics = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-haptics',
    members: {
      async impactAsync() {},
      async notificationAsync() {},
      async selectionAsync() {},
      async performHapticsAsync() {},
    },
  });
