import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// SWC compiles the app and its libraries in a few seconds. Babel takes a minute for each platform.
function createTransformer(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    // As in Metro, a class field with only a type annotation defines no property.
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { jsc: { parser, transform, target: 'es2022' } }];
}

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  // The data layer has no platform-specific code.
  testPathIgnorePatterns: platform === 'ios' ? [] : ['device.test.js'],
  // Reading a global is slow inside Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'String'],
  transform: {
    '\\.tsx$': createTransformer(platform, { syntax: 'typescript', tsx: true }),
    '\\.ts$': createTransformer(platform, { syntax: 'typescript' }),
    '/node_modules/@?react-native/.+\\.js$': createTransformer(platform, {
      syntax: 'flow',
      jsx: true,
      components: true,
      enums: true,
    }),
    '\\.js$': createTransformer(platform, { syntax: 'ecmascript', jsx: true }),
  },
  // Jest has no XMLHttpRequest, so requests go through axios's build for Node.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  setupFiles: [
    '<rootDir>/test/runtime.js',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/nativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/cleanConsole.js'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/globalSetup.mjs',
  globalTeardown: '<rootDir>/test/globalTeardown.mjs',
  // With more workers, several of them would compile the same modules for a cold cache.
  maxWorkers: 2,
  testTimeout: 120_000,
};
