const { availableParallelism } = require('node:os');
const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// Matches the time zone that the expo-localization mock reports. Workers inherit it.
process.env.TZ = 'Europe/Helsinki';

const MAX_WORKER_COUNT = 6;
const ES_MODULE_PACKAGES = 'rettime|until-async|@open-draft';

function createProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      // msw hides this entry point from the `react-native` export condition.
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(.*(${ES_MODULE_PACKAGES})/|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/moduleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.ts'],
    clearMocks: true,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    createProject('ios'),
    createProject('android'),
    { displayName: 'release', roots: ['<rootDir>/test/release'] },
  ],
  // Jest's default leaves one core idle, which doubles the duration on two cores.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // React Native loads its components on first use, so with an empty cache a test also pays for their transform.
  testTimeout: 120_000,
};
