const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** The directories of src/, from top to bottom. A layer imports only itself and lower layers. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'contexts'],
  ['sync', 'documents'],
  ['storage', 'api'],
  ['domain'],
];

const APP_PATHS = ['./src', './index.tsx', './plugins', './app.config.ts'];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    except: ['./schema.generated.ts'],
    message: `Imports point down: ${LAYERS.map((names) => names.join(', ')).join(' > ')}.`,
  })),
  {
    target: [...toPaths([...LAYERS.flat(), 'lang']), './src/*.{ts,tsx}'],
    from: './src/adapters',
    message: 'Only entry points import adapters. Use useServices().',
  },
  {
    target: APP_PATHS,
    from: ['./dev', './e2e'],
    message: 'The release must build without this directory.',
  },
  {
    target: APP_PATHS,
    from: './server',
    except: ['./src/shared-domain'],
    message: 'The app bundles only server/src/shared-domain.',
  },
  {
    target: toPaths([...LAYERS.slice(0, -1).flat(), 'adapters', 'lang']),
    from: './server/src/shared-domain',
    message: 'Import the shared rules through src/domain.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig(
  globalIgnores(['server', 'build', 'ios', 'android', '**/.expo', '**/*.generated.*']),
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'max-lines': ['error', 300],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**', 'index.tsx', 'plugins/**', 'app.config.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use an entry in dev/.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Pass a stand-in through Services.',
        },
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          message: 'Hermes lacks this part of Intl.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react|expo|@expo|node:|@/services)',
              message: 'domain imports no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  {
    // These rules protect Metro's inlining, and the rest runs in Node.
    ignores: ['src/**', 'index.tsx'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  // Playwright's fixtures take a callback named `use`, and may destructure nothing.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
