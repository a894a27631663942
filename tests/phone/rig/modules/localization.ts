import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoLocalization = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-localization',
    members: {
      getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' }],
      getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1 }],
    },
  });
