import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['{core,server,app}/src/**/*.{ts,tsx}', 'server/dev/**/*.ts'];

// The compiler already checks imports, and these rules parse every imported package again.
const SLOW_IMPORT_RULES = [
  'default',
  'export',
  'named',
  'namespace',
  'no-duplicates',
  'no-named-as-default',
  'no-named-as-default-member',
  'no-unresolved',
];

export default defineConfig(
  { ignores: ['**/dist', '**/dist-native', '**/.expo', 'test-results', 'server/src/db/tables.ts'] },
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: Object.fromEntries(SLOW_IMPORT_RULES.map((name) => [`import/${name}`, 'off'])),
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { 'no-duplicate-imports': 'error' },
  },
  {
    files: SOURCE_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // Jest's configuration and mock factories are CommonJS.
    files: ['app/*.js', 'app/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
