import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';

import manifest from '../../package.json';
import { ROOT, runExpo } from '../../scripts/project';

// Prebuild edits the project it runs in, so it gets a copy.
const project = mkdtempSync(join(tmpdir(), 'wardrobe-prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const readPlist = (name: string) =>
  plist.parse(read(`ios/WardrobeInventory/${name}`)) as Record<string, unknown>;
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'modules']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  const template = require.resolve('expo/template.tgz');
  runExpo(['prebuild', '--no-install', '--template', template], project);
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

function autolinking<T>(command: string, platform: string): T {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' })) as T;
}

/** The folder of each package whose native code goes into the app. */
function linkedPackages(platform: 'ios' | 'android'): Map<string, string> {
  const expo = autolinking<Record<string, { path: string }>>(
    'search',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = autolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );
  return new Map([
    ...Object.entries(expo).map(([name, { path }]) => [name, path] as const),
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
  ]);
}

const linked = { ios: linkedPackages('ios'), android: linkedPackages('android') };

function permissionsIn(xml: string, { removed = false } = {}): string[] {
  return [...xml.replace(/<!--.*?-->/gs, '').matchAll(/<uses-permission\s[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([tag]) => /android:name="(.*?)"/.exec(tag)![1]!);
}

test('Android asks for exactly these permissions, with those of its libraries', () => {
  const libraries = [...linked.android.values()]
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
  const asked = new Set([read(MANIFEST), ...libraries].flatMap((xml) => permissionsIn(xml)));
  for (const blocked of permissionsIn(read(MANIFEST), { removed: true })) asked.delete(blocked);
  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android backs nothing up and transfers nothing', () => {
  expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  expect(read(MANIFEST)).toContain('android:fullBackupContent="false"');
  expect(read(MANIFEST)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  expect(rules).not.toContain('<include');
  for (const kind of ['cloud-backup', 'device-transfer']) {
    const section = new RegExp(`<${kind}>.*</${kind}>`, 's').exec(rules)![0];
    const excluded = [...section.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)];
    expect(excluded.map(([, domain]) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
});

test('iOS explains exactly these permissions, and shares no files', () => {
  const info = readPlist('Info.plist');
  expect(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    // The development client's. A build phase takes it out of releases.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(read('ios/WardrobeInventory.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(read('ios/Podfile')).toMatch(/setup_permissions\(\[\s*'Camera',\s*\]\)/);
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(readPlist('WardrobeInventory.entitlements')).toEqual({});
});

test('iOS runs the iCloud exclusion at launch', () => {
  const { modules } = autolinking<{ modules: object[] }>('resolve', 'apple');
  expect(modules).toContainEqual(
    expect.objectContaining({
      pods: [expect.objectContaining({ podName: 'NoCloudBackup' })],
      appDelegateSubscribers: ['NoCloudBackupSubscriber'],
    }),
  );
});

test('the privacy manifest declares no tracking and no collection', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: ['FileTimestamp', 'DiskSpace', 'UserDefaults', 'SystemBootTime'].map(
      (category) => ({ NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}` }),
    ),
  });
});

test('the photo picker’s privacy manifest is left out, and its reasons are in the app’s', () => {
  const picker = linked.ios.get('react-native-image-picker')!;
  const podspec = readFileSync(join(picker, 'react-native-image-picker.podspec'), 'utf8');
  expect(podspec).toMatch(
    /resource_bundles = \{\s*'\w+' => \['ios\/PrivacyInfo.xcprivacy'\],\s*\}/,
  );
  // CocoaPods allows one such hook.
  expect(read('ios/Podfile').match(/pre_install do.*?\n {2}end/gs)).toEqual([
    expect.stringMatching(/'react-native-image-picker'.*delete\('resource_bundles'\)/s),
  ]);
  const reasonsIn = (xml: string) => xml.match(/(?<=<string>)\w{4}\.\d/g)!;
  expect(reasonsIn(read('ios/WardrobeInventory/PrivacyInfo.xcprivacy'))).toEqual(
    expect.arrayContaining(
      reasonsIn(readFileSync(join(picker, 'ios/PrivacyInfo.xcprivacy'), 'utf8')),
    ),
  );
});

test('no other iOS library declares that it collects data', () => {
  const collecting = [...linked.ios].filter(([, folder]) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.xcprivacy') && !path.includes('node_modules'))
      .some((path) =>
        readFileSync(join(folder, path), 'utf8').includes('>NSPrivacyCollectedDataType<'),
      ),
  );
  expect(collecting.map(([name]) => name)).toEqual(['react-native-image-picker']);
});

test('Android’s minifier is told that the model’s GPU library lacks classes', () => {
  expect(read('android/gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
  expect(read('android/app/build.gradle')).toContain('"proguard-rules.pro"');
  expect(read('android/app/proguard-rules.pro').split('\n')).toContain(
    '-dontwarn org.tensorflow.lite.gpu.**',
  );
});

test.each(['ios', 'android'] as const)(
  '%s links every native library, and none that phones home',
  (platform) => {
    const native = Object.keys(manifest.devDependencies).filter(
      (name) =>
        !['react-native', 'jest-expo'].includes(name) &&
        existsSync(join(ROOT, 'node_modules', name, platform)),
    );
    expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-image-picker']));
    expect(native.filter((name) => !linked[platform].has(name))).toEqual([]);
    expect(
      ['expo-updates', 'expo-notifications'].filter((name) => linked[platform].has(name)),
    ).toEqual([]);
  },
);
