import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function readConfig(projectRoot, type) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', projectRoot, '--type', type, '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

/** Gradle merges these into the app's manifest, which introspection does not. */
function listLibraryPermissions() {
  const modulesDirectory = path.join(__dirname, 'node_modules');
  const libraryNames = [
    ...Object.keys(require('./package.json').dependencies),
    ...readdirSync(modulesDirectory).filter((name) => name.startsWith('expo-')),
  ];
  return libraryNames
    .map((name) => path.join(modulesDirectory, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const config = readConfig(__dirname, 'introspect');
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const declarations = manifest['uses-permission'].map((element) => element.$);

// expo-dev-client's build phase removes the local network prompt from release builds.
const promptKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

describe('iOS', () => {
  it('asks only for the camera, the photo library and adding calendar events', () => {
    expect(promptKeys).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(promptKeys)('has a distinct %s in each of the six languages', (key) => {
    const prompts = ['en', 'it', 'es', 'fr', 'de', 'pt'].map(
      (language) => config.locales[language].ios[key],
    );
    expect(new Set(prompts.filter(Boolean)).size).toBe(6);
    expect(infoPlist[key]).toBe(prompts[0]);
  });

  it('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no push or other entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  it('keeps only the permissions in use once library manifests are merged', () => {
    const permissions = new Set([
      ...declarations.map((declaration) => declaration['android:name']),
      ...listLibraryPermissions(),
    ]);
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits storage access to Android 9 and earlier', () => {
    const maxSdkVersions = declarations
      .filter((declaration) => declaration['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))
      .map((declaration) => declaration['android:maxSdkVersion']);
    expect(maxSdkVersions).toEqual(['28']);
  });

  it('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('declares no background audio or other service', () => {
    expect(manifest.application[0].service ?? []).toEqual([]);
  });
});

it('resolves the icon from the dev/phone project root', () => {
  const projectRoot = path.join(__dirname, 'dev/phone');
  const { icon } = readConfig(projectRoot, 'prebuild');
  expect(path.resolve(projectRoot, icon)).toBe(path.join(__dirname, 'assets/icon.png'));
});
