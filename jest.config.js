const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = ['@formatjs', '@kayahr'];

// Name prefixes of the packages whose React Native entry point is not CommonJS.
const NATIVE_SOURCE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'nanoid',
  'react-native',
  'standard-navigation',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

const sharedOptions = { roots: ['<rootDir>/src', '<rootDir>/dev'] };
const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!${transformedPackages.join('|')})`;
}

function createScreenProject(displayName, { watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  // Metro implements `import()` itself, so the preset leaves it untransformed.
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  const babelTransform = [transformer, { ...babelOptions, plugins }];
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/dev/testing/resolveModule.js',
    transform: { ...preset.transform, [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      createIgnorePattern([...ES_MODULE_PACKAGES, ...NATIVE_SOURCE_PACKAGES]),
      // Babel loads these two itself.
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...sourceAlias },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreens.ts'],
  };
}

module.exports = {
  // With an empty cache, the first screen test also compiles the routes that it visits.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
      moduleNameMapper: sourceAlias,
    },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
  ],
};
