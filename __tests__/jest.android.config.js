// The main project resolves modules as iOS does.
module.exports = {
  ...require('./jest.config'),
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: [
    '<rootDir>/__tests__/App.test.tsx',
    '<rootDir>/__tests__/wholeApp/*.test.tsx',
  ],
};
