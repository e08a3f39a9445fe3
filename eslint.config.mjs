import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests|bench)/',
  message: 'Production code cannot import dev tooling.',
};
const SERVER_IMPORTS = { regex: '^node:|(^|/)server/', message: 'This code also runs on the phone.' };

// tsconfig.json's `lib` excludes what is newer than ES2023. These pass the type check and the tests as well.
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'FinalizationRegistry', 'localStorage', 'location'].map((name) => ({
      name,
      message: 'The phone has no such global.',
    })),
    { name: 'Intl', message: "Its zone and locale data depend on the phone's age. Use the formatter." },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
    { property: 'throwIfAborted', message: "React Native's AbortSignal lacks it. Read `aborted`." },
    { object: 'signal', property: 'reason', message: "React Native's AbortSignal lacks it." },
  ],
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function forbidAppLayers(layers, allowTypeImports = false) {
  return {
    regex: `^\\.\\.?/(.*/)?(${layers.join('|')})(/|$)`,
    allowTypeImports,
    message: 'Imports point one way: screens, stores, services, domain.',
  };
}

function forbidServerLayers(regex) {
  return { regex, allowTypeImports: true, message: 'Imports point one way: routes, service, repository.' };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'android', 'ios', 'screenshots']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,packages,plugins,server,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['App.tsx', 'index.ts', '{src,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: HERMES_RULES,
  },
  restrictImports(['App.tsx', 'index.ts', 'src/**'], SERVER_IMPORTS),
  restrictImports(['src/screens/**'], SERVER_IMPORTS, forbidAppLayers(['services'], true)),
  restrictImports(['src/components/**'], SERVER_IMPORTS, forbidAppLayers(['screens', 'services'], true)),
  restrictImports(['src/hooks/**'], SERVER_IMPORTS, forbidAppLayers(['screens', 'components'])),
  restrictImports(
    ['src/stores/**'],
    SERVER_IMPORTS,
    forbidAppLayers(['screens', 'components', 'hooks', 'navigation']),
  ),
  restrictImports(
    ['src/services/**'],
    SERVER_IMPORTS,
    forbidAppLayers(['screens', 'components', 'hooks', 'navigation', 'stores']),
  ),
  restrictImports(['packages/**/*.ts'], SERVER_IMPORTS, {
    regex: '^(react|expo)|/src/',
    message: 'The domain package is pure TypeScript.',
  }),
  restrictImports(['server/**/*.ts']),
  restrictImports(['server/**/*Routes.ts'], forbidServerLayers('Repository$|^mysql2')),
  restrictImports(['server/**/*Service.ts'], forbidServerLayers('Routes$|^express$|^mysql2')),
  restrictImports(['server/**/*Repository.ts'], forbidServerLayers('(Routes|Service)$|^express$')),
);
