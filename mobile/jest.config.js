/** Packages that publish ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    '<rootDir>/test/support/setUpLibraries.ts',
    '<rootDir>/../common/test/seedPropertyTests.ts',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    // Plain JavaScript, and the slowest file to transform.
    'Renderer/implementations/',
  ],
  fakeTimers: { enableGlobally: true },
  // With an empty cache, the first render also transforms React Native.
  testTimeout: 120_000,
  maxWorkers: 2,
};
