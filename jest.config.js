const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = ['supercluster', 'kdbush'];
const [nodeModulesPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/jest'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@jest-support/(.*)$': '<rootDir>/jest/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/jest/mock-native-modules.ts',
    '<rootDir>/jest/reset-app-state.ts',
  ],
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...otherIgnorePatterns,
  ],
  // The first test of a file pays for transforming React Native.
  testTimeout: 60_000,
};
