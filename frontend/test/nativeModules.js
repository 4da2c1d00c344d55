// Native modules that jest-expo leaves without a body.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-camera', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  const getPermission = async () => permission;
  return { CameraView: 'CameraView', useCameraPermissions: () => [permission, getPermission, getPermission] };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

// Node's FormData takes a Blob where React Native's reads a file. In tests, `uri` is a base64 data URI.
jest.mock('../src/services/formFile', () => ({
  appendFile: (form, { uri, name }) =>
    form.append('file', new Blob([Buffer.from(uri.split(',')[1], 'base64')]), name),
}));
