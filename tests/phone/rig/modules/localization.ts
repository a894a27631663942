import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoLocalization = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-localization',
    members: {
      getLocales: () => [app.phone.locale],
      getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1 }],
    },
  });
