const expoPreset = require('jest-expo/jest-preset');

module.exports = {
  displayName: 'app',
  preset: 'jest-expo',
  rootDir: '..',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/contract'],
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/__tests__/support/nativeMocks.js',
  ],
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', '(?!(@callstack|'),
  ),
};
