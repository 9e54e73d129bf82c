import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const CORE = 'packages/shared/core/src';
const APP = 'packages/expo';

/** Low to high. A part never imports from a tier above its own. */
const CORE_TIERS = [
  ['errors', 'math', 'jobs'],
  ['mesh'],
  ['spatial', 'layers'],
  ['modeling', 'animation', 'draw', 'handles'],
  ['project', 'brush'],
  ['editing', 'formats'],
  ['storage'],
];
const APP_TIERS = [['src/lib'], ['src/store', 'src/three', 'src/components'], ['src/features'], ['app']];

function upwardImports(base, tiers) {
  const paths = (parts) => parts.flatMap((part) => [`${base}/${part}`, `${base}/${part}.ts`]);
  return tiers.slice(0, -1).map((tier, level) => ({
    target: paths(tier),
    from: paths(tiers.slice(level + 1).flat()),
    message: 'Imports run one way. See docs/architecture.md.',
  }));
}

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import each icon by path, as 'lucide-react-native/icons/box'. The barrel holds thousands.",
};

export default defineConfig(
  globalIgnores(['dist', '.cache', 'test-results', '**/.expo', '**/generated', `${APP}/{ios,android}`]),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: false, node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      // The compiler checks these, and far more quickly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...upwardImports(CORE, CORE_TIERS),
            ...upwardImports(APP, APP_TIERS),
            {
              target: `${APP}/src/components`,
              from: `${APP}/src/three`,
              message: 'The kit knows nothing of 3D.',
            },
            { target: 'packages', from: ['tools', 'tests'], message: 'Tools and tests do not ship.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{packages,tools}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: [`${CORE}/**`],
    rules: {
      ...forbidImports({
        // The Draco decoder is a standalone script that ships in three's package.
        regex: '^(react|expo|@expo|@react|@sculpt/expo|node:|three(?!/examples/jsm/libs/draco/))',
        message: 'Core is pure: no React, React Native, Expo, Node or three.',
      }),
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The app hands core the time.' },
        { object: 'Math', property: 'random', message: 'The app hands core its ids.' },
      ],
    },
  },
  { files: [`${APP}/**`], rules: forbidImports(ICON_BARREL) },
  {
    files: [`${APP}/src/components/**`],
    rules: forbidImports(ICON_BARREL, {
      regex: '^(@sculpt/core|three)',
      message: 'The kit knows nothing of 3D.',
    }),
  },
  {
    files: ['packages/**/*.web.{ts,tsx}'],
    ignores: [`${APP}/src/lib/**`],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'Web twins belong in src/lib.' }],
    },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['tests/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
);
