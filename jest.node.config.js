// Tests of the code that runs on Node, as native ES modules. jest.config.js runs the app's tests.
module.exports = {
  testEnvironment: 'node',
  transform: {},
  roots: ['domain', 'server', 'dev', 'test/native', 'test/server'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60_000,
};
