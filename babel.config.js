module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Metro compiles import() itself. Under Node it has to become require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
