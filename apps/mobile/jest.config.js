/** Libraries published as untranspiled or ES modules, by the start of their names. */
const transpiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'react-redux',
  '@reduxjs',
  'immer',
  '@shopify/flash-list',
  'node-diff3',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = preset.transform['\\.[jt]sx?$'];
  // Through the React Compiler, as Metro builds the app.
  const compile = [
    babelJest,
    { ...options, caller: { ...options.caller, supportsReactCompiler: true } },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: preset.displayName,
    testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/device.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/support/empty.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: { '\\.[jt]sx?$': compile, '\\.mjs$': compile },
    transformIgnorePatterns: [
      `/node_modules/(?!${transpiled.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
