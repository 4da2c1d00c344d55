// Native modules that jest-expo leaves without a body.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-camera', () => {
  const denied = { status: 'denied', granted: false, canAskAgain: false };
  const ask = async () => denied;
  return { CameraView: () => null, useCameraPermissions: () => [denied, ask, ask] };
});
