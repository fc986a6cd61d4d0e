/** Packages that are published untranspiled. */
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'html-element-attributes',
  'immer',
  'react-redux',
];

module.exports = {
  // With a cold cache, a file's first test also compiles the whole app.
  testTimeout: 600_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/testing/native-modules.tsx'],
    moduleNameMapper: { '\\.css$': '<rootDir>/testing/no-styles.ts', '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${SOURCE_PACKAGES.join('|')}))`],
  })),
};
