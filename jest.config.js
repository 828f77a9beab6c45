module.exports = {
  projects: ['<rootDir>/__tests__', '<rootDir>/server'],
};
