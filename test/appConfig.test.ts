import { execFileSync } from 'node:child_process';

import { APP_NAME } from '@/constants/texts';
import { COLORS } from '@/constants/theme';

import eas from '../eas.json';

/** The native configuration that a build with this EAS profile would have. */
function introspect(profile) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...eas.build[profile].env,
  };
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env,
    stdio: 'pipe',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
  return { config, permissions, application: manifest.application[0], infoPlist: ios.infoPlist };
}

test.each(['preview', 'production'])(
  'a %s build asks for nothing and can send nothing',
  (profile) => {
    const { config, permissions, application, infoPlist } = introspect(profile);
    expect(permissions).toEqual(['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.service ?? []).toEqual([]);
    expect(
      Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes|Bonjour/.test(key)),
    ).toEqual([]);
    expect(config).toMatchObject({ name: APP_NAME, backgroundColor: COLORS.background });
  },
);

test('only a development build may use the network', () => {
  expect(introspect('development').permissions).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});
