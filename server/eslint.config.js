import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  js.configs.recommended,
  typescript.configs.strict,
  prettier,
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'src/ must not import it.' }] },
      ],
    },
  },
  {
    // The app bundles this directory too, and runs it on Hermes.
    files: ['src/shared-domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!\\./)', message: 'shared-domain imports only its own files.' }],
        },
      ],
      'no-restricted-globals': ['error', 'Buffer', 'Intl', 'process'],
    },
  },
);
