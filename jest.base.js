const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uniwind',
  '@gorhom',
  '@shopify/flash-list',
  '@maplibre/maplibre-react-native',
  '@mapbox',
  'pbf',
];

/**
 * Returns the Jest project that runs the app as compiled for `platform`.
 * @param {'ios' | 'android'} platform
 * @param {string[]} extraPackages Further package name prefixes that Babel must transform.
 */
function createJestProject(platform, extraPackages = []) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const packagePattern = [...UNTRANSPILED_PACKAGES, ...extraPackages].join('|');
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${packagePattern})`],
    moduleNameMapper: {
      // Metro bundles this source; in the CommonJS build, Babel does not recognize the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.css$': '<rootDir>/test/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/$1',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = { createJestProject };
