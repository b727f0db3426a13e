const nativeOnly = [
  '@invertase/*',
  '@notifee/*',
  '@react-native-community/*',
  '@react-native-google-signin/*',
  '@sentry/*',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  '**/device/native/*',
];
const firebase = ['firebase', 'firebase/*', 'firebase-*'];
const tooling = ['@dev/*', '**/dev/*', '**/test/*', '**/bench/*'];
const server = ['@server/*', '**/functions/src/*'];
const app = ['@/*', '**/src/*', 'react', 'react-*'];

const forbid = (files, ...groups) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: groups.flat() }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build', 'screenshots'],
  rules: {
    curly: 'error',
    'no-empty': 'error',
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**', 'bench/**'], env: { jest: true, node: true } },
    forbid(['domain/**'], tooling, server, app, firebase),
    forbid(['functions/**'], tooling, app),
    forbid(['index.js'], tooling, server),
    forbid(['App.tsx', 'src/**'], tooling, server, firebase, nativeOnly),
    // Modules reach each other by navigation; what two share moves up.
    forbid(['src/modules/**'], tooling, server, firebase, nativeOnly, [
      '@/modules/*',
      '../../*',
    ]),
    forbid(['src/services/**'], tooling, server, nativeOnly),
    forbid(['src/device/native/**'], tooling, server, firebase),
  ],
};
