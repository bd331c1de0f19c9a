import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/src/test-support/**'];

// Lowest first. A layer imports only itself and the layers before it.
const LAYERS = [
  { files: 'constants/**', importPattern: 'constants/' },
  { files: 'lib/**', importPattern: 'lib/' },
  { files: 'hooks/**', importPattern: 'hooks/' },
  { files: 'components/ui/**', importPattern: 'components/ui/' },
  { files: 'components/!(ui)/**', importPattern: 'components/(?!ui/)' },
  { files: 'screens/**', importPattern: 'screens/' },
  { files: 'navigation/**', importPattern: 'navigation/' },
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Use a subpath import: the package index adds over 1 MB to the bundle.',
}));

function buildLayerConfig({ files }, layerIndex) {
  const patterns = [
    { regex: '^\\.\\./', message: 'Import other directories through "@/".' },
    { regex: '^@/platform/', message: 'Read device modules from useDependencies().' },
    { regex: '^@/test-support/', message: 'Only tests import test support.' },
    ...LAYERS.slice(layerIndex + 1).map(({ importPattern }) => ({
      regex: `^@/${importPattern}`,
      message: `${files} must not import a higher layer.`,
    })),
  ];
  return {
    files: [`mobile/src/${files}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

export default defineConfig([
  globalIgnores([
    'server/',
    'dev/.data/',
    'e2e/.output/',
    'mobile/src/lib/api/generated/',
    '**/{.expo,dist,android,ios}/',
  ]),
  expoConfig,
  {
    rules: {
      // These rules parse or resolve every imported package; tsc reports the same errors faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  LAYERS.map(buildLayerConfig),
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/constants/**', ...TEST_FILES],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'message', 'description', 'placeholder'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Declare colors in constants/colors.ts.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'React Native cannot render a string outside <Text>.',
        },
      ],
    },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
