const sourceAlias = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  projects: [
    {
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      // These packages ship ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!(@kayahr|@formatjs)/)'],
      moduleNameMapper: sourceAlias,
    },
  ],
};
