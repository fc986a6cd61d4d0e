import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/expo-env.d.ts']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // The type checker resolves imports, the `@/` alias included.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['apps/mobile/{app,components}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Modal', 'Pressable', 'TouchableHighlight', 'TouchableOpacity'],
          message: 'Use Pressable and Modal from components/ui, which guard against double taps.',
        },
      ],
    },
  },
  { files: ['**/*.{ts,mjs}'], ignores: ['apps/mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      // A schema and its inferred type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['apps/{mobile,server}/**', 'packages/**'], rules: { 'no-console': 'error' } },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
]);
