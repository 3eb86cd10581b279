const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests assert clock times. Workers inherit the time zone from this process.
process.env.TZ = 'America/Denver';

// These ship ES modules or uncompiled worklets.
const TRANSFORMED_PACKAGES = ['uuid', 'p-timeout', '@gorhom/bottom-sheet'];
const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testMatch) {
  const [transformer, babelOptions] = transform[SOURCE_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    // Unlike the default preset, a platform preset finds no Babel options without a babel.config.js.
    transform: {
      [SOURCE_PATTERN]: [
        transformer,
        { ...babelOptions, caller: { ...babelOptions.caller, platform } },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      // Jest has no XMLHttpRequest, which the React Native build of axios needs.
      '^axios$': require.resolve('axios'),
      // Metro uses this entry too. The worklets of the CommonJS build do not compile correctly.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
  };
}

module.exports = {
  maxWorkers: 2,
  // A worker retains much of each test file, and with a large heap it misses Jest's exit timeout.
  workerIdleMemoryLimit: '250MB',
  // With an empty cache, the first test of a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/{adapters,platforms}/*.test.{ts,tsx}']),
  ],
};
