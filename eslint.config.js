const fs = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**'];
const DEVICE_PACKAGES = [
  'expo-*',
  '!expo-router',
  '!expo-font',
  '!expo-linear-gradient',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@modules/*',
];
const EVERYWHERE = [
  { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons singly.' },
  { group: ['@test/*'], message: 'Test helpers stay out of the app.' },
];

const layers = [
  { target: 'src/lib', from: ['src/data', 'src/components', 'src/app', 'src/theme'] },
  { target: 'src/theme', from: ['src/data', 'src/components', 'src/app'] },
  { target: 'src/data', from: ['src/components', 'src/app', 'src/theme'] },
  { target: 'src/components', from: 'src/app' },
];
const featureModules = fs.readdirSync('src/data/modules').map((name) => ({
  target: `src/data/modules/${name}`,
  from: 'src/data/modules',
  except: [name],
}));

module.exports = defineConfig([
  { ignores: ['dist', 'dist-*', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    // TypeScript already checks these, and they parse every imported package to do so.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'modules/**/*.ts', 'plugins/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: EVERYWHERE }],
      'import/no-restricted-paths': ['error', { zones: [...layers, ...featureModules] }],
      'max-lines': ['error', { max: 260, skipBlankLines: true }],
      'no-empty': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="textTransform"]',
          message: 'It ignores the app language. Use upperCase.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/lib/platform/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            ...EVERYWHERE,
            { group: DEVICE_PACKAGES, message: 'Only lib/platform uses the device.' },
          ],
        },
      ],
    },
  },
]);
