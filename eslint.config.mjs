import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const NO_NETWORK = 'The app makes no network calls.';
const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'verifyPurchaseWithProvider',
  'kitApi',
];
const MISSING_ON_HERMES = [
  'toSorted',
  'fromAsync',
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
];
const TEXT_NAME = String.raw`/^(aria-label|label|title|subtitle|message|hint|detail|footnote|placeholder|text|\w+Label)$/`;
const WORD = String.raw`:matches(Literal[value=/^[a-z]+$/][raw=/^\W/], TemplateLiteral[quasis.0.value.raw=/^[a-z]+$/])`;
const SHOWN = [
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  'JSXElement > JSXExpressionContainer',
];
/** Where a single lowercase word is read by the user, and so is not an id. */
const SHOWN_WORDS = [
  'JSXText[value=/[a-z]/]',
  `JSXAttribute[name.name=${TEXT_NAME}] > ${WORD}`,
  `Property[key.name=${TEXT_NAME}]:not(CallExpression[callee.name=/^(t|msg)$/] > * > *) > ${WORD}.value`,
  ...SHOWN.flatMap((place) => [
    `${place} > ${WORD}`,
    `${place} > :matches(ConditionalExpression, LogicalExpression) > ${WORD}`,
  ]),
];

export default defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
  js.configs.recommended,
  {
    files: ['**/*.js', '**/*.cjs', '**/*.mjs'],
    languageOptions: {
      globals: Object.fromEntries(
        ['module', 'require', '__dirname', 'process', 'console', 'URL'].map((name) => [
          name,
          'readonly',
        ]),
      ),
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'tsconfig.native.json'] } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_METHODS.map((property) => ({ property, message: NO_NETWORK })),
        ...MISSING_ON_HERMES.map((property) => ({ property, message: 'Hermes lacks this.' })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NO_NETWORK },
        { name: 'expo-file-system/legacy', message: NO_NETWORK },
        {
          name: 'expo-iap',
          importNames: ['verifyPurchaseWithProvider', 'kitApi'],
          message: NO_NETWORK,
        },
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>, or every icon is bundled.',
        },
        { name: 'date-fns', message: 'Import date-fns/<function>, or all of it is bundled.' },
      ],
    },
  },
  {
    files: ['src/{app,features,parts,state,text,ui}/**/*.{ts,tsx}'],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'no-restricted-syntax': [
        'error',
        ...SHOWN_WORDS.map((selector) => ({ selector, message: 'Put this text in the catalog.' })),
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A phone cannot draw text outside <Text>, even a space.',
        },
      ],
      'lingui/no-unlocalized-strings': [
        'error',
        {
          useTsTypes: true,
          ignore: [
            // Words with no capital or space are ids, paths and style values.
            '^(?![A-Z])\\S*$',
            '^[A-Z0-9_]+$',
            // CSS and SVG paths.
            '^(rgba?|min|repeat)\\(|^position: |, serif$|^M\\d',
          ],
          ignoreNames: ['fontFamily', 'SERIF', 'overflow', 'd', 'transform', 'testID'],
          ignoreFunctions: ['Error', 'console.*', 'StyleSheet.create', 'themedStyles'],
        },
      ],
    },
  },
  {
    files: ['src/{domain,data}/**/*.ts'],
    // The samples' names and notes are stored, like the user's own.
    ignores: ['src/data/samples/**'],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // SQL and words to be read are at home here, so only what starts like a sentence counts.
          ignore: ['^(?!(A|[A-Z][a-z]+) [a-z]|[A-Z][a-z]+[.?!]$)'],
          ignoreNames: ['headings'],
          ignoreFunctions: ['Error', 'RangeError', 'console.*'],
        },
      ],
    },
  },
  {
    files: ['tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
