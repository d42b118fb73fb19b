/** Each directory of src/ may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'terminal',
  'agents',
  'services',
  'remote',
  'platform',
];
const BASE_DIRECTORIES = ['theme', 'i18n', 'utils'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-biometrics',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-quick-*',
  'react-native-sensitive-info',
  'react-native-tcp-socket',
  'react-native-webview',
];

const toSourcePaths = directories =>
  directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.map((layer, index) => ({
  from: `./src/${layer}`,
  target: toSourcePaths([...LAYERS.slice(index + 1), ...BASE_DIRECTORIES]),
  message: `src/${layer} is a higher layer.`,
}));

const iconRestriction = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/NAME: the package root adds 1.6 MB.',
  allowTypeImports: true,
};
const deviceRestriction = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/platform/native imports device libraries.',
};
const reactRestrictions = ['react', 'react-native', 'zustand'].map(name => ({
  name,
  message:
    'Services and src/remote do not depend on React. Stores use zustand/vanilla.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['pages/dist', '.cache', 'android', 'ios', 'test-results'],
  settings: { 'import/ignore': ['node_modules', 'pages/dist'] },
  rules: {
    'no-bitwise': 'off',
    'no-control-regex': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            from: './dev',
            target: [
              './src',
              './pages',
              './polyfills',
              './App.tsx',
              './index.js',
            ],
            message: 'The shipped app does not import dev/.',
          },
          {
            from: toSourcePaths(['remote', 'platform/native']),
            target: [
              ...toSourcePaths(LAYERS.slice(0, LAYERS.indexOf('remote'))),
              './src/createServices.ts',
              './App.tsx',
            ],
            message: 'Use the Platform that the entry point provides.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'pages/**/*.ts'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/platform/native/**'],
      rules: {
        // The preview draws text that is outside a Text, which is an error on a phone.
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.value=/^\\s+$/])',
            message: 'Put text inside AppText.',
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [iconRestriction], patterns: [deviceRestriction] },
        ],
      },
    },
    {
      files: ['src/{terminal,agents,services,remote,utils}/**/*.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: reactRestrictions, patterns: [deviceRestriction] },
        ],
      },
    },
    {
      files: [
        '__tests__/**',
        'bench/**',
        'dev/**',
        'scripts/**',
        'polyfills/**',
      ],
      env: { node: true },
    },
  ],
};
