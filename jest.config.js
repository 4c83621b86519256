const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transformIgnorePatterns,
  };
}

module.exports = {
  // The first render compiles React Native, which takes most of a minute with an empty cache.
  testTimeout: 180_000,
  projects: [
    createProject('android', ['**/*.test.ts?(x)']),
    // Pure logic is the same on both platforms, so iOS repeats only the tests that can differ.
    createProject('ios', ['**/test/acceptance/**/*.test.tsx']),
  ],
};
