// Each stand-in is exported under the name by which its library asks for it.
import type { AppProcess } from '../appProcess';
import * as alerts from './alerts';
import { NativeAnimatedModule } from './animated';
import { ExpoAsset } from './asset';
import { ExponentConstants } from './constants';
import { ExpoCrypto, ExpoCryptoAES } from './crypto';
import * as datePicker from './datePicker';
import { NativeDOMCxx } from './dom';
import { NativeReactNativeFeatureFlagsCxx } from './featureFlags';
import { FileFlush } from './fileFlush';
import { FileSystem } from './fileSystem';
import { ExpoFontLoader } from './font';
import { RNGestureHandlerModule } from './gestureHandler';
import { ExpoGlassEffect } from './glassEffect';
import { ExpoHaptics } from './haptics';
import { ExpoIap } from './iap';
import { ExpoImage } from './image';
import { ExpoImageManipulator } from './imageManipulator';
import { ImagePicker } from './imagePicker';
import { ExpoLinking, IntentAndroid, LinkingManager } from './linking';
import { ExpoLocalization } from './localization';
import * as nitroImage from './nitroImage';
import { RNPermissions } from './permissions';
import * as reactNative from './reactNative';
import { RNCSafeAreaContext } from './safeArea';
import { ExpoSharing } from './sharing';
import { ExpoSplashScreen } from './splashScreen';
import { ExpoSQLite } from './sqlite';
import * as tflite from './tflite';
import { RNViewShot } from './viewShot';

export type StandIns = Record<string, (app: AppProcess) => unknown>;

export const TURBO_MODULES: StandIns = {
  ...reactNative,
  ...alerts,
  ...datePicker,
  ImagePicker,
  IntentAndroid,
  LinkingManager,
  NativeAnimatedModule,
  NativeAnimatedTurboModule: NativeAnimatedModule,
  NativeDOMCxx,
  NativeReactNativeFeatureFlagsCxx,
  RNCSafeAreaContext,
  RNGestureHandlerModule,
  RNPermissions,
  RNViewShot,
};

export const EXPO_MODULES: StandIns = {
  ExpoAsset,
  ExpoCrypto,
  ExpoCryptoAES,
  ExpoFontLoader,
  ExpoGlassEffect,
  ExpoHaptics,
  ExpoIap,
  ExpoImage,
  ExpoImageManipulator,
  ExpoLinking,
  ExpoLocalization,
  ExponentConstants,
  ExpoSharing,
  ExpoSplashScreen,
  ExpoSQLite,
  FileFlush,
  FileSystem,
};

export const HYBRID_OBJECTS: StandIns = { ...nitroImage, ...tflite };
