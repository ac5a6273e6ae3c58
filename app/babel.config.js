module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro understands import(); Jest needs it turned into require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
