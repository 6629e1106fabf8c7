const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB to the bundle.',
};

/** Forbids `files` to import the given directories of src/ and the given packages. */
function restrictImports(files, directories = [], packages = []) {
  const group = [...directories.map((directory) => `**/${directory}/**`), ...packages];
  const layerImports =
    group.length > 0 ? [{ group, message: 'See the layers in docs/architecture.md.' }] : [];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns: [DEV_IMPORTS, ...layerImports] }],
    },
  };
}

const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];

module.exports = defineConfig([
  globalIgnores(['server/', 'output/', 'dist/', 'ios/', 'android/', '**/.expo/', 'src/api/generated/']),
  expoConfig,
  {
    // These rules parse every imported package; tsc already checks the same things.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Production code must not branch on the web platform.' },
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts', 'modules/**']),
  restrictImports(['src/components/**', 'src/hooks/**'], ['screens']),
  restrictImports(['src/stores/**'], UI_DIRECTORIES),
  restrictImports(['src/{services,storage,api}/**'], [...UI_DIRECTORIES, 'stores']),
  restrictImports(
    ['src/domain/**'],
    [...UI_DIRECTORIES, 'stores', 'storage', 'services'],
    ['react', 'react-native*', '@react-native*/**', 'expo*', 'axios*', 'zustand*'],
  ),
]);
