const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  '@shopify/flash-list',
  'moti',
  'react-error-boundary',
  'fast-check',
  'pure-rand',
];

module.exports = {
  // The first test of a file includes the transformation of React Native's modules.
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./tests/support/setup.js'],
    fakeTimers: { enableGlobally: true },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  })),
};
