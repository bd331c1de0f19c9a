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
  configFile: require.resolve('./jest.babel.config.js'),
  caller: { name: 'metro', bundler: 'jest', platform: 'ios', engine: 'hermes' },
  inputSourceMap: false,
};

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
  // With an empty cache, each worker transforms the same libraries, so more workers gain little.
  maxWorkers: '50%',
  // No test waits for real time, and no timer outlives its test file.
  fakeTimers: { enableGlobally: true },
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
    // These are already CommonJS.
    '/node_modules/.*/lib/commonjs/.*\\.js$',
    '/node_modules/react-native/Libraries/Renderer/implementations/',
    '/node_modules/expo/virtual/streams.js',
  ],
  // With an empty cache, the first render also transforms every module that it loads.
  testTimeout: 120_000,
};
