const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const productionFiles = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const developmentImports = {
  regex: '(^|/)(dev|test)/|^(maplibre-gl|react-dom|react-native-web)(/|$)',
  message: 'Production code must not import development or test code.',
};
const iconBarrelImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>; the barrel adds 2 MB to the bundle.',
};
const platformImports = {
  regex: '^(react|expo|@react-native|@/(components|hooks|store))',
  allowTypeImports: true,
  message: 'This directory is pure TypeScript: no React and no I/O.',
};

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'dev/public/',
    'playwright-report/',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    // These rules parse every imported package; tsc reports the same errors.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: [...productionFiles, 'dev/**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: productionFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [iconBarrelImport], patterns: [developmentImports] },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Put platform differences behind a service that the entry point provides.',
        },
      ],
    },
  },
  {
    files: ['src/guidance/**/*.ts', 'src/sync/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports, platformImports] }],
    },
  },
  {
    // jest.mock factories cannot use import statements.
    files: ['test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
