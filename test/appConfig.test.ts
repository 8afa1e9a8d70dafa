import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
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
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.service ?? []).toEqual([]);
  expect(
    Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes|Bonjour/.test(key)),
  ).toEqual([]);
});

test("a build has the app's name and background colour", () => {
  expect(config).toMatchObject({ name: APP_NAME, backgroundColor: COLORS.background });
});

// WhileFlying and the stand-in phone rely on the first. The second keeps the bar's text light.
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
