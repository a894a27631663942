// Expo's modules that need only a few lines each.
import { createHash, randomUUID } from 'node:crypto';
import { accessSync, readFileSync } from 'node:fs';

import type { AppProcess } from '../appProcess';
import { expoModule, SharedObject } from '../expo';

export const ExponentConstants = (app: AppProcess) => ({
  executionEnvironment: 'bare',
  manifest: readFileSync(app.phone.bundle.config, 'utf8'),
});

export const ExpoCrypto = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-crypto',
    probed: ['digestAsync'],
    members: {
      randomUUID: () => randomUUID(),
      digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
        output.set(createHash(algorithm).update(data).digest()),
    },
  });

export const ExpoCryptoAES = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-crypto',
    members: {
      EncryptionKey: class extends SharedObject {},
      SealedData: class extends SharedObject {},
    },
  });

export const ExpoFontLoader = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-font',
    members: {
      getLoadedFonts: () => [],
      loadAsync: async (_name: string, uri: string) => accessSync(app.phone.disk.pathOf(uri)),
    },
  });

export const ExpoLocalization = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-localization',
    members: {
      getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' }],
      getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1 }],
    },
  });

export const ExpoImage = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-image',
    members: { Image: class extends SharedObject {}, clearMemoryCache: async () => true },
    probed: ['ViewPrototypes'],
  });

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

export const ExpoGlassEffect = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-glass-effect',
    members: { isLiquidGlassAvailable: false, isGlassEffectAPIAvailable: false },
  });
