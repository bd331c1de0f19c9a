const iosConfig = require('./jest.config');

const babelOptions = {
  // No lazy imports, so that this run evaluates modules in the same order as a phone.
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'android', engine: 'hermes' },
  inputSourceMap: false,
};

/** @type {import('jest').Config} */
module.exports = {
  ...iosConfig,
  preset: 'jest-expo/android',
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
  testMatch: ['<rootDir>/src/{navigation,platform}/*.test.{ts,tsx}'],
};
