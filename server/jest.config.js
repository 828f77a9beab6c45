module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  // The scorer's loops call Math, and a global is slow to reach from Jest's sandbox.
  sandboxInjectedGlobals: ['Math', 'Number'],
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  globalSetup: '<rootDir>/__tests__/support/buildForTests.ts',
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/allowSlowMachines.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        babelrc: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};
