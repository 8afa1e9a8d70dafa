import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { APP_NAME } from '@/constants/texts';
import { COLORS } from '@/constants/theme';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const node = (...args) => execFileSync('node', args, { env, stdio: 'pipe' });
const expo = (...args) => node('node_modules/expo/bin/cli', ...args);

/**
 * The native configuration that a build has. The native projects are generated first, in a copy of
 * the app, since without them introspection starts from defaults that no build uses.
 */
function builtConfig() {
  const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  try {
    for (const file of ['app.json', 'package.json']) copyFileSync(file, join(copy, file));
    for (const folder of ['assets', 'node_modules']) {
      symlinkSync(resolve(folder), join(copy, folder), 'junction');
    }
    expo('prebuild', copy, '--no-install');
    return JSON.parse(expo('config', copy, '--type', 'introspect', '--json'));
  } finally {
    rmSync(copy, { recursive: true });
  }
}

const config = builtConfig();
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const { infoPlist } = config._internal.modResults.ios;

test('a build asks for nothing and can send nothing', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  expect(application.service ?? []).toEqual([]);
  expect(
    Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes|Bonjour/.test(key)),
  ).toEqual([]);
});

// On iOS, AsyncStorage stays out of backups unless a key says otherwise, and the cache always does.
test("neither copy of the history is backed up, or shown in the system's file browser", () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(Object.keys(infoPlist).filter((key) => /Backup|FileSharing|Document/.test(key))).toEqual(
    [],
  );
});

test("every permission in the file system library's own manifest is blocked", () => {
  const path = 'node_modules/expo-file-system/android/src/main/AndroidManifest.xml';
  const asked = readFileSync(path, 'utf8').match(/android\.permission\.\w+/g);
  expect(config.android.blockedPermissions).toEqual(expect.arrayContaining(asked));
});

test("a build has the app's name and background colour", () => {
  expect(config).toMatchObject({ name: APP_NAME, backgroundColor: COLORS.background });
});

// HiddenSystemBars and the stand-in phone rely on the first. The second keeps the bar's text light.
test('on iOS, each screen controls the status bar, and the appearance is dark', () => {
  expect(infoPlist).toMatchObject({
    UIViewControllerBasedStatusBarAppearance: true,
    UIUserInterfaceStyle: 'Dark',
  });
});

test('a right-to-left language mirrors nothing, so the thumbs keep their sides', () => {
  expect({
    android: application.$['android:supportsRtl'],
    ios: infoPlist.ExpoLocalization_supportsRTL,
    expoGo: config.extra.supportsRTL,
  }).toEqual({ android: 'false', ios: false, expoGo: false });
});

test('EAS can write its project id into the configuration', () => {
  const link = `require('expo/config')
    .modifyConfigAsync('.', { extra: { eas: { projectId: 'id' } } }, {}, { dryRun: true })
    .then((outcome) => console.log(JSON.stringify(outcome)))`;
  expect(JSON.parse(node('--eval', link)).type).toBe('success');
});
