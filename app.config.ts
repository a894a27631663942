import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withDangerousMod,
  withPodfile,
  type ConfigPlugin,
} from 'expo/config-plugins';

import permissionTexts from './assets/permission-texts.json';
import { version } from './package.json';

const APP_ID = 'app.wardrobeinventory';
const BACKGROUND = { light: '#FAF8F5', dark: '#151412' };

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

/** Since Android 12, `allowBackup` alone no longer stops the system from copying an app's data. */
const withoutDataExtraction: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      return mod;
    }),
    [
      'android',
      async (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
        return mod;
      },
    ],
  );

/** Without this, asking for the camera would hide the app from devices that have none. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return mod;
  });

/**
 * Releases are minified. The model's runtime brings a GPU library that names classes which it does
 * not ship, and R8 stops at a missing class. The app runs the model on the CPU.
 */
const withMinifierRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const { contents } = CodeGenerator.mergeContents({
        tag: 'model-runtime',
        src: await readFile(path, 'utf8'),
        newSrc: '-dontwarn org.tensorflow.lite.gpu.**',
        anchor: /project specific keep options/,
        offset: 1,
        comment: '#',
      });
      await writeFile(path, contents);
      return mod;
    },
  ]);

const OMIT_PICKER_MANIFEST = `  pre_install do |installer|
    picker = installer.pod_targets.find { |pod| pod.pod_name == 'react-native-image-picker' }
    picker.specs.each { |spec| spec.attributes_hash.delete('resource_bundles') }
  end`;

/**
 * The picker's only resource is a privacy manifest that declares photos as collected, which to
 * Apple means sent off the device. It sends nothing, so the app's own manifest speaks for it.
 */
const withoutPickerManifest: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'picker-privacy-manifest',
      src: mod.modResults.contents,
      newSrc: OMIT_PICKER_MANIFEST,
      anchor: /post_install do/,
      offset: 0,
      comment: '  #',
    }).contents;
    return mod;
  });

const API_REASONS = {
  // The second is the picker's: files that the user chose.
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Wardrobe Inventory',
  slug: 'wardrobe-inventory',
  scheme: 'wardrobe-inventory',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND.light,
  updates: { enabled: false },
  locales: Object.fromEntries(Object.entries(permissionTexts).map(([tag, ios]) => [tag, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDisplayName: 'Wardrobe',
      // Reading the library needs no permission with the system's picker, but App Review asks for
      // the text. Adding is for "Save Image" in the share sheet, which writes in the app's name.
      ...permissionTexts.en,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#2F5D50',
    },
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    // Templates and libraries tend to add these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_PHONE_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  experiments: { chunking: { mode: 'granular' }, reactCompiler: true },
  plugins: [
    // React holds a lazily loaded screen back for 300 ms. Metro's inline requires defer the work.
    ['expo-router', { sitemap: false, asyncRoutes: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND.light,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: BACKGROUND.dark },
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-iap',
    'expo-image',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    'expo-sharing',
    'expo-sqlite',
    'expo-status-bar',
    'react-native-fast-tflite',
  ],
};

export default [
  withoutDataExtraction,
  withOptionalCamera,
  withMinifierRules,
  withoutPickerManifest,
].reduce((changed, plugin) => plugin(changed), config);
