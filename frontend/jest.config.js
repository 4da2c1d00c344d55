export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeParts.js'],
  testTimeout: 60_000,
};
