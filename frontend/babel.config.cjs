module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from react-native-paper, so that only the components in use are bundled.
  plugins: ['react-native-paper/babel'],
};
