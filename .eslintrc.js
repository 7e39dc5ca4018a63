const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-date-picker',
  'react-native-haptic-feedback',
  'react-native-image-crop-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nfc-manager',
  'react-native-pdf',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
];

const ICON_INDEX = {
  name: 'lucide-react-native',
  message: 'Import one icon from lucide-react-native/icons/<name>.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const forbidImports = (target, from) => ({target, from});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['server/', 'src/services/schema.generated.ts'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}},
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
      },
    ],
    'no-restricted-imports': ['error', {paths: [ICON_INDEX]}],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: [...TEST_FILES, 'src/device/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              ICON_INDEX,
              ...DEVICE_LIBRARIES.map(name => ({
                name,
                message:
                  'Use DeviceServices; only src/device/native may import this.',
              })),
            ],
          },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**', 'web/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              forbidImports('.', ['dev', 'test']),
              forbidImports(
                ['App.tsx', 'src/!(device)/**', 'src/device/*.*', 'web'],
                'src/device/native',
              ),
              forbidImports('src/domain', [
                'src/core',
                'src/sync',
                'src/hooks',
              ]),
              forbidImports(
                ['src/domain', 'src/services', 'src/sync'],
                ['src/screens', 'src/components', 'src/navigation'],
              ),
            ],
          },
        ],
      },
    },
    {files: ['dev/**', 'test/**', 'web/**'], env: {browser: true, node: true}},
    {files: TEST_FILES, env: {jest: true}},
  ],
};
