const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  clearMocks: true,
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'iOS', preset: 'jest-expo' },
    {
      ...sharedOptions,
      displayName: 'Android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/src/navigation/screens.test.tsx'],
    },
  ],
};
