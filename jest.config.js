const { compilerOptions } = require('./tsconfig.json');

const compile = [
  '@swc/jest',
  { jsc: { baseUrl: __dirname, paths: compilerOptions.paths } },
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': compile },
      // These ship as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!jose|uuid)'],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/phone'],
      testMatch: ['**/*.phone.js'],
      clearMocks: true,
    },
  ],
};
