const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/react-native-skia',
  'p-timeout',
  'yoga-layout',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'scripts', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', './test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@bench/(.*)$': '<rootDir>/bench/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  testTimeout: 60_000,
};
