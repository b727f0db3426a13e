module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@': './src', '@domain': './domain', '@dev': './dev' } },
    ],
    ['module:react-native-dotenv', { moduleName: '@env', quiet: true }],
    'react-native-worklets/plugin',
  ],
};
