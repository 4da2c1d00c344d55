// Navigation has no gestures in a browser, so the web bundle omits react-native-gesture-handler.
export { View as GestureRoot } from 'react-native';
