module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites react-native-paper imports to subpaths, so that unused components are not bundled.
  plugins: ['react-native-paper/babel'],
};
