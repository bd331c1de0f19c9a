const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@lobehub/fluent-emoji-3d',
  'pretendard',
];

const babelOptions = {
  // The navigator imports every screen. With lazy imports, a test loads only what it renders.
  presets: [['babel-preset-expo', { lazyImports: true }]],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
};

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./src/test-support/library-mocks.ts', './src/test-support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The package's "react-native" export condition points at ES modules.
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // With an empty cache, the first render also transforms every module that it loads.
  testTimeout: 360_000,
};
