import { execFileSync } from 'node:child_process';

import { APP_NAME } from '@/constants/texts';
import { COLORS } from '@/constants/theme';

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const printedBy = (...args) => JSON.parse(execFileSync('node', args, { env, stdio: 'pipe' }));

/** The native configuration that a build would have. */
const config = printedBy('node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json');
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

test("a build has the app's name and ground", () => {
  expect(config).toMatchObject({ name: APP_NAME, backgroundColor: COLORS.background });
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
  expect(printedBy('--eval', link).type).toBe('success');
});
