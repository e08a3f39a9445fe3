const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['make-plural', 'uuid'];

/** Runs every *.test.tsx file as the phone's JavaScript would run on `platform`. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

// `npm test` runs each project in band, in a process of its own. Jest allows a worker 500 ms to exit, which one
// that has loaded React Native many times exceeds.
module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
