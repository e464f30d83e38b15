import javascript from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVELOPMENT_ONLY_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Shipped code receives stand-ins as arguments from an entry point.',
};

const ICON_INDEX_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the index adds 1.6 MB.',
};

/** Forbids `files` to import the given higher `layers` and `packages`. */
function restrictImports(files, { layers = [], packages = [] } = {}) {
  const message = 'Imports run one way: see docs/architecture.md.';
  const patterns = [
    DEVELOPMENT_ONLY_IMPORTS,
    ...layers.map(layer => ({ regex: `^\\..*/${layer}(/|$)`, message })),
  ];
  const paths = [
    ICON_INDEX_IMPORT,
    ...packages.map(name => ({ name, message })),
  ];
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/test-results',
    'mobile/android',
    'mobile/ios',
  ]),
  {
    files: ['mobile/**', 'dev/web/**'],
    extends: [reactNative],
    languageOptions: { parserOptions: { requireConfigFile: false } },
    rules: {
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  javascript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { curly: 'error', eqeqeq: 'error' },
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    files: ['*/src/**/*.{ts,tsx}', 'dev/web/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{common,mobile}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes does not implement it.',
        },
      ],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },

  restrictImports('{common,mobile,server}/src/**'),
  restrictImports('mobile/src/{navigation,screens}/**', {
    layers: ['device/native'],
    packages: ['axios'],
  }),
  restrictImports('mobile/src/{components,hooks}/**', {
    layers: ['screens', 'device/native'],
    packages: ['axios'],
  }),
  restrictImports('mobile/src/services/**', {
    layers: ['screens', 'navigation', 'components', 'hooks', 'device/native'],
    packages: ['react'],
  }),
  restrictImports('mobile/src/device/**', {
    layers: ['screens', 'navigation', 'components', 'hooks', 'services'],
  }),
  restrictImports('server/src/{routes,jobs}/**', { layers: ['db'] }),
  restrictImports('server/src/services/**', {
    layers: ['routes', 'middleware', 'jobs'],
    packages: ['express'],
  }),
  restrictImports('server/src/db/**', {
    layers: ['routes', 'middleware', 'jobs', 'realtime', 'services'],
  }),
);
