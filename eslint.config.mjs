import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const SHIPPED_CODE_RESTRICTION = {
  regex: '(^|/)(dev|test)/|^@liftline/dev-',
  message: 'Code that ships imports nothing from dev/ or test/.',
};

/** Forbids imports that match `regex` in the shipped `files`. */
function restrictImports(files, regex, message) {
  const patterns = [SHIPPED_CODE_RESTRICTION, { regex, message }];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const SERVER_DIRECTION = 'The direction is route → controller → service → repository.';
const APP_DIRECTION = 'The direction is navigation → screen → hook → API service → HTTP client.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'e2e/test-results']),
  {
    files: ['mobile-app/**', 'dev/app/**'],
    extends: [expoConfig],
    // TypeScript resolves imports, and knip reports unlisted packages and import cycles.
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$|Label$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A browser renders text outside a Text component, and a phone does not.',
        },
      ],
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}', '**/vitest.config.ts'],
    extends: [tseslint.configs.disableTypeChecked],
  },

  restrictImports(['domain/src/**'], '^node:|^@liftline/|^react', 'domain performs no I/O.'),

  restrictImports(
    ['backend/src/**'],
    '^@liftline/mobile-app',
    'The server does not import the app.',
  ),
  restrictImports(['backend/src/routes/**'], '/(services|repositories|db)/', SERVER_DIRECTION),
  restrictImports(['backend/src/controllers/**'], '/(routes|repositories|db)/', SERVER_DIRECTION),
  restrictImports(
    ['backend/src/services/**'],
    '/(routes|controllers|middleware|realtime)/|^(express|socket\\.io)$',
    SERVER_DIRECTION,
  ),
  restrictImports(
    ['backend/src/repositories/**'],
    '/(routes|controllers|middleware|realtime|services)/',
    SERVER_DIRECTION,
  ),

  restrictImports(
    ['mobile-app/index.ts', 'mobile-app/src/**'],
    '^@liftline/backend',
    'The app does not import the server.',
  ),
  restrictImports(
    ['mobile-app/src/features/**'],
    '^@/navigation/(?!routes$)|^@/api/httpClient$|^axios$',
    APP_DIRECTION,
  ),
  restrictImports(
    ['mobile-app/src/features/*/{screens,components}/**'],
    '^@/navigation/(?!routes$)|^@/api/(httpClient$|services/)|^axios$',
    APP_DIRECTION,
  ),
  restrictImports(
    ['mobile-app/src/{adapters,api,components,hooks,store,theme,utils}/**'],
    '^@/(features|navigation)/',
    'Shared code imports no feature.',
  ),
);
