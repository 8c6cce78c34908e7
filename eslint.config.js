const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const DEV_CODE = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'Production code must not import development code.',
};
const DEVICE_LIBRARIES = {
  group: [
    '**/device/native/**',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only src/device/native imports device libraries. Use DeviceServices.',
};
const IMPURE_MODULES = {
  regex:
    '^(react|@react|@reduxjs|redux|axios)|/(components|device|features|hooks|screens|services|sync)/',
  allowTypeImports: true,
  message: 'src/domain holds pure rules: no React, state or I/O.',
};
const SCREENS = {group: ['**/screens/**'], message: 'Only navigation imports screens.'};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['.output', 'android', 'ios', 'server', 'src/services/generatedApi.ts']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    plugins: {'import-sort': importSort},
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import-sort/imports': 'error',
      curly: 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  restrictImports(['src/**'], [DEV_CODE, DEVICE_LIBRARIES]),
  restrictImports(
    ['src/{components,features,hooks,services,sync,theme,utils}/**'],
    [DEV_CODE, DEVICE_LIBRARIES, SCREENS],
  ),
  restrictImports(['src/domain/**'], [DEV_CODE, DEVICE_LIBRARIES, IMPURE_MODULES]),
  restrictImports(['index.js', 'src/device/native/**'], [DEV_CODE]),
];
