/** Packages that publish source which Jest cannot run as it is. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gluestack-',
  '@legendapp',
  '@hugeicons',
  '@shopify',
  '@noble',
  '@scure',
  '@jsamr',
  'marked',
  'github-slugger',
  'victory-native',
  'd3-',
  'internmap',
  'its-fine',
];

module.exports = {
  globalSetup: '<rootDir>/test/screens/support/startServer.js',
  globalTeardown: '<rootDir>/test/screens/support/stopServer.js',
  testTimeout: 120_000,
  // The mounted app leaves cache and polling timers running, as it does on a phone.
  forceExit: true,
  // One worker per platform.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{test/screens,services,store,platform,utils,locales}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/nativeModules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    // Jest has no XMLHttpRequest, so axios reaches the server through Node.
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  })),
};
