import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'app.starflythrough.explorer';
const ICON = './assets/images/icon.png';
const MARK = './assets/images/adaptive-icon.png';
/** `COLORS.background`. Expo evaluates this file alone, so it cannot import the theme. */
const BACKGROUND = '#05060f';

/** A development build needs the network to reach Metro. No other build has it. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const UNUSED_PERMISSIONS = [
  // Merged in at build time by ExoPlayer, which plays on without it.
  'ACCESS_NETWORK_STATE',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  ...(isDevelopmentBuild ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: 'Star Flythrough Explorer',
  slug: 'star-flythrough-explorer',
  version: '1.0.0',
  icon: ICON,
  backgroundColor: BACKGROUND,
  userInterfaceStyle: 'dark',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Without this, iPhones hold an app to 60 frames a second.
    infoPlist: { CADisableMinimumFrameDurationOnPhone: true },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: BACKGROUND },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { favicon: ICON },
  plugins: [
    ['expo-splash-screen', { image: MARK, imageWidth: 200, backgroundColor: BACKGROUND }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
