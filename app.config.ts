import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Star Flythrough Explorer',
  slug: 'star-flythrough-explorer',
};

export default config;
