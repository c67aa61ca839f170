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
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';
import packageJson from '../../package.json';
import packageLock from '../../package-lock.json';
import { PROJECT_DIRECTORY } from '../../scripts/lib/paths';
import en from '../../src/locales/en.json';

const PREBUILD_INPUTS = [
  'app.json',
  'app.config.js',
  'package.json',
  'assets',
  'plugins',
  'src/locales',
];

const LANGUAGES = readdirSync(path.join(PROJECT_DIRECTORY, 'src/locales'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.parse(fileName).name);

const directory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

const readOutput = (filePath: string) => readFileSync(path.join(directory, filePath), 'utf8');

async function readManifest(sourceSetDirectory: string) {
  const filePath = path.resolve(directory, sourceSetDirectory, 'AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;
}

function listLibrarySourceSets(): string[] {
  return Object.keys(packageLock.packages)
    .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath, 'android/src/main'))
    .filter((sourceSet) => existsSync(path.join(sourceSet, 'AndroidManifest.xml')));
}

/** Applies Gradle's merge rule for `tools:node="remove"`. Manifests inside Maven archives are not seen. */
async function listMergedNames(buildType: string, getElements): Promise<string[]> {
  const sourceSets = [
    `android/app/src/${buildType}`,
    'android/app/src/main',
    ...listLibrarySourceSets(),
  ];
  const manifests = await Promise.all(sourceSets.map(readManifest));
  const names = new Set<string>();
  for (const { $: attributes } of manifests
    .reverse()
    .flatMap((manifest) => getElements(manifest) ?? [])) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}

beforeAll(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(directory, ['prebuild', '--no-install']);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  const getPermissions = (manifest) => manifest['uses-permission'];
  const readGradleProperties = () => readOutput('android/gradle.properties').split('\n');

  test('requests only the camera and vibration in a release build', async () => {
    expect(await listMergedNames('release', getPermissions)).toEqual([
      'android.permission.CAMERA',
      'android.permission.VIBRATE',
    ]);
  });

  test('can reach Metro in a debug build', async () => {
    expect(await listMergedNames('debug', getPermissions)).toContain('android.permission.INTERNET');
  });

  test('installs on a device without a camera', async () => {
    expect((await readManifest('android/app/src/main'))['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('leaves out ML Kit', async () => {
    const getMetadata = (manifest) => manifest.application?.[0]['meta-data'];
    expect((await listMergedNames('release', getMetadata)).join()).not.toContain('mlkit');
    expect(readGradleProperties()).toContain('expo.camera.barcode-scanner-enabled=false');
    // The prebuilt library ignores that property.
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test("raises AsyncStorage's size limit", () => {
    expect(readGradleProperties()).toContain('AsyncStorage_db_size_in_MB=200');
  });

  test('sets the property from which react-native-worklets-core selects Hermes', () => {
    expect(readGradleProperties()).toContain('hermesEnabled=true');
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readOutput('ios/QuarterTurn/Info.plist'));

  test('asks only for the camera', () => {
    const usageEntries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(usageEntries).toEqual([['NSCameraUsageDescription', en.native.cameraPermission]]);
  });

  test('is dark and in portrait', () => {
    const infoPlist = readInfoPlist();
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });

  test('leaves out the barcode scanner', () => {
    const properties = JSON.parse(readOutput('ios/Podfile.properties.json'));
    expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test.each(LANGUAGES)('has the camera permission text for "%s"', (language) => {
    const text = require(`../../src/locales/${language}.json`).native.cameraPermission;
    const tag = readInfoPlist().CFBundleLocalizations.find((tag) => tag.startsWith(language));
    expect(readOutput(`ios/QuarterTurn/Supporting/${tag}.lproj/InfoPlist.strings`)).toBe(
      `NSCameraUsageDescription = ${JSON.stringify(text)};`,
    );
  });
});
