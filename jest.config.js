import './scripts/loadEnvFile.ts';

import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Keeps Node's fetch. Expo otherwise installs expo/fetch, whose native half jest-expo stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Name prefixes of the dependencies that ship ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  'fast-check',
  'pure-rand',
  '@hyunbinseo',
  '@expo',
  '@formatjs',
  '@react-native',
  '@reduxjs',
  '@shopify/flash-list',
  'csv-stringify',
  'expo',
  'immer',
  'pretendard',
  'react-native',
  'react-redux',
  'sonner-native',
  'standard-navigation',
  'uuid',
];

function createProject(displayName, preset, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${displayName}`,
    testMatch,
    // node:test and Playwright run the tests in these directories.
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/(benchmarks|domain|scripts|server)/',
      '<rootDir>/dev/(?!preview/)',
      '<rootDir>/test/(browser|model|server)/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/(\\.cache|data|dist)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
    ],
    setupFiles: ['<rootDir>/test/jest/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpTests.ts'],
  };
}

export default {
  // Jest transforms React Native once per project, so unit tests share the iOS project.
  projects: [
    createProject('ios', iosPreset, ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', androidPreset, ['<rootDir>/test/acceptance/**/*.test.{ts,tsx}']),
  ],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  testTimeout: 60_000,
  watchman: false,
};
