const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each directory of `src/`, with the directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['state', 'ui', 'services', 'database', 'platform', 'domain'],
  state: ['ui', 'services', 'database', 'platform', 'domain'],
  ui: ['domain'],
  services: ['database', 'platform', 'domain'],
  database: ['platform', 'domain'],
  adapters: ['platform', 'domain'],
  platform: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature does not import another feature. Move shared code to state/ or ui/.',
}));

const productionZones = [
  {
    target: ['./index.tsx', './src', './modules', './server'],
    from: ['./dev', './tools', './e2e'],
    message: 'Production code does not import dev/, tools/ or e2e/.',
  },
  {
    target: './src/App.tsx',
    from: './src/adapters',
    message: 'Only entry points import adapters.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.build/', 'ios/', 'dev/ios/', 'test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks what these rules check, without parsing every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{src,modules,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...productionZones] },
      ],
    },
  },
  {
    files: ['index.tsx', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        ...['__DEV__', 'window', 'document'].map((name) => ({
          name,
          message: 'Pass environment differences in through the entry point.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Iterator', message: HERMES_MESSAGE },
        { object: 'Platform', message: 'src/ is written for iOS only.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, '*.config.ts'],
    extends: [typescriptEslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
