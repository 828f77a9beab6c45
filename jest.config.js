module.exports = {
  projects: [
    '<rootDir>/__tests__',
    '<rootDir>/__tests__/jest.android.config.js',
    '<rootDir>/server',
  ],
};
