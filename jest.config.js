const { createJestProject } = require('./jest.base');

module.exports = {
  projects: [createJestProject('ios'), createJestProject('android')],
  // With a cold cache, the first test of a file also compiles the screens that it opens.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
