const preset = require('jest-expo/android/jest-preset');

const project = {
  preset: 'jest-expo/android',
  resolver: '<rootDir>/test/support/resolver.js',
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  // pnpm's paths defeat the preset's list of packages that ship untranspiled, so it is kept here.
  transformIgnorePatterns: [
    'node_modules/(?!\\.pnpm|@?react-native|@?expo|@gorhom|@sentry|@shopify|lucide|standard-navigation)',
    'react-native-worklets/plugin',
    '@react-native/babel-preset',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its phone build needs XMLHttpRequest, which the preset replaces with one that answers nothing.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
};

module.exports = {
  // Generous, because a limit is there to end a hang and never to judge speed.
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    { ...project, displayName: 'modules', testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] },
    {
      ...project,
      displayName: 'native',
      testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
      globalSetup: '<rootDir>/test/support/startServer.js',
      globalTeardown: '<rootDir>/test/support/stopServer.js',
    },
  ],
};
