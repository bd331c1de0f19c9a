const iosConfig = require('./jest.config');

const babelOptions = {
  // Unlike the default preset, this one has no fallback for a project without a Babel config.
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'android' },
};

/** @type {import('jest').Config} */
module.exports = {
  ...iosConfig,
  preset: 'jest-expo/android',
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
  testMatch: ['<rootDir>/src/{navigation,platform}/*.test.{ts,tsx}'],
};
