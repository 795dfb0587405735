const UNCOMPILED =
  '(@?react-native|@?expo|@react-navigation|@shopify/flash-list|nativewind|standard-navigation)';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, '/node_modules/@react-native/babel-preset/'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
