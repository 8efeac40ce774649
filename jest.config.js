// These packages ship ES modules or uncompiled JSX, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@?firebase',
  'lucide-react-native',
  'standard-navigation',
  'd3-',
  'internmap',
  '(geo)?kdbush',
  'tinyqueue',
  'flatqueue',
  'supercluster',
];

function createProjectConfig(platform) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/support/nativeModuleMocks.ts'],
    clearMocks: true,
    transform: {
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
      '\\.zip$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createProjectConfig) };
