module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // hpke has these, which React Native's preset leaves out.
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro understands import(); Jest needs it turned into require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
