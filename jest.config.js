const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@gorhom/portal',
  'lucide-react-native',
  'culori',
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    testMatch: ['**/*.test.{ts,tsx,js}'],
    modulePathIgnorePatterns: ['server', 'output', 'ios', 'android'].map(
      (directory) => `<rootDir>/${directory}/`,
    ),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
