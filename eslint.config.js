import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { UNTRANSLATED_WORDS } from './scripts/lint-words.js';

const CLOCK_AND_CHANCE = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "MemberExpression[object.name='Date'][property.name='now']",
  "MemberExpression[object.name='Math'][property.name='random']",
].map((selector) => ({
  selector,
  message: 'core has no clock and no chance: take the time or the id as an argument.',
}));

const EVERY_RECORD = {
  selector: "CallExpression[callee.property.name='all'][callee.object.name!='Promise']",
  message: 'Ask a named query in core, not for every record.',
};

const LOOSE_SPACE = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Heading|Callout)$/]) > JSXExpressionContainer > Literal',
  message: 'A phone takes text, even a space, only inside a Text.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'app/android', 'app/ios']),
  { files: ['app/**'], extends: [expo] },
  {
    // TypeScript checks imports, and dependency-cruiser their directions.
    files: ['app/**'],
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-empty-object-type': ['error', { allowWithName: '^(Records|Commands)$' }],
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['app/**'],
    languageOptions: { globals: globals.node },
    rules: { 'no-undef': 'error' },
  },
  // Expo and Metro load these as CommonJS.
  { files: ['app/*.config.js', 'app/plugins/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['app/App.tsx', 'app/src/**'],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED_WORDS] },
  },
  {
    files: ['app/src/{screens,components,hooks,context,navigation}/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...UNTRANSLATED_WORDS, EVERY_RECORD, LOOSE_SPACE] },
  },
  {
    // Types too, which dependency-cruiser doesn't see.
    files: ['core/src/{commands,documents,language,records,sync,values}/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/areas/**'], message: 'The engine knows no area: add a hook to `Area` or `EntityRules`.' },
          ],
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-syntax': ['error', ...CLOCK_AND_CHANCE] },
  },
  {
    files: ['core/src/**'],
    // The reader's headings and spellings are what files say, not what we do.
    ignores: ['**/*.test.ts', '**/testing/**', 'core/src/areas/spreadsheets/{headings,machine-headings,spellings}.ts'],
    rules: { 'no-restricted-syntax': ['error', ...CLOCK_AND_CHANCE, ...UNTRANSLATED_WORDS] },
  },
]);
