import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A module of src/api imports only modules that precede it here, which rules out cycles.
const API_MODULES = [
  'catalog',
  'expression',
  'numbers',
  'units',
  'algebra',
  'calculator',
  'solver',
  'plot',
  'search',
  'storage',
  'device',
];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test)/|^react-native-web$',
  message: 'src/ must not import development or test code.',
};
const API_INTERNALS = {
  regex: `(^|/)api/(${API_MODULES.join('|')})/`,
  message: 'Import a module of src/api through its index.ts.',
};
const NATIVE_LIBRARIES = {
  regex: '^(react-native-(webview|localize)|@react-native-(async-storage|clipboard|community)/)',
  allowTypeImports: true,
  message: 'Only the adapters in src/api/device/native import this library; use Services.',
};
const SCREENS = { regex: '(^|/)screens(/|$)', message: 'Imports run screens → components → api.' };
const COMPONENTS = { ...SCREENS, regex: '(^|/)components(/|$)' };
const REACT = { regex: '^@?react', allowTypeImports: true, message: 'src/api contains no UI.' };
const SIBLING_SCREENS = {
  regex: '^\\.\\./(?!\\.\\./|routes$)',
  message: 'A screen directory must not import another; move shared UI to src/components.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
  };
}

function restrictApiModuleImports(moduleName, moduleIndex) {
  const laterModules = API_MODULES.slice(moduleIndex).join('|');
  return restrictImports(`src/api/${moduleName}/**`, [
    SCREENS,
    COMPONENTS,
    REACT,
    { ...API_INTERNALS, regex: `^(\\.\\./)+(${API_MODULES.join('|')})/` },
    {
      regex: `^(\\.\\./)+(${laterModules})$`,
      message: `${moduleName} may import only the modules that precede it in API_MODULES.`,
    },
  ]);
}

export default defineConfig(
  globalIgnores(['android', 'ios', '**/build', 'generated', 'screenshots', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('src/**', [API_INTERNALS, NATIVE_LIBRARIES]),
  restrictImports('src/screens/*/**', [API_INTERNALS, NATIVE_LIBRARIES, SIBLING_SCREENS]),
  restrictImports('src/components/**', [API_INTERNALS, NATIVE_LIBRARIES, SCREENS]),
  API_MODULES.map(restrictApiModuleImports),
  restrictImports('src/api/device/native/**', [SCREENS, COMPONENTS]),
);
