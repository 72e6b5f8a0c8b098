import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const forbid = (files, folders) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [{ group: folders.flatMap((folder) => [`@/${folder}`, `**/${folder}/**`]) }],
      },
    ],
  },
});

export default defineConfig([
  { ignores: ['dist', '.expo', 'data', 'test-results'] },
  expo,
  // TypeScript checks imports, and the plugin cannot follow platform files or package exports.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,bench,scripts}/**/*.{ts,tsx}', 'App.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  forbid('src/frontend/**', ['backend']),
  forbid('src/backend/**', ['frontend']),
  forbid('src/contract/**', ['frontend', 'backend']),
  forbid('src/domain/**', ['frontend', 'backend', 'contract']),
]);
