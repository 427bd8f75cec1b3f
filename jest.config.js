// These packages publish ES modules or JSX, so Babel has to transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'cheap-ruler',
  'd3-random',
  'intl-pluralrules',
  'react-error-boundary',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test/acceptance', 'test/app'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
    // Globals are slow in Jest's sandbox, and the simulated rides read these millions of times.
    sandboxInjectedGlobals: ['Math', 'Symbol'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

// The app's tests, once per platform. jest.node.config.js runs the server's tests.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
