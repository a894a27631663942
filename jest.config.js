const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const esmOnly =
  'arktype|@ark|immer|d3-.*|@noble|image-dimensions|p-limit|yocto-queue|country-to-currency';

module.exports = {
  testTimeout: 30_000,
  globalSetup: '<rootDir>/tests/support/propertySeed.ts',
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.native\\.test\\.'],
      moduleNameMapper: alias,
      transform: {
        // Only Babel expands the message macros.
        'src/(text|features|parts)/.*\\.ts$': 'babel-jest',
        '\\.m?[jt]s$': '@swc/jest',
      },
      transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
      setupFiles: [
        '<rootDir>/tests/support/seedProperties.ts',
        '<rootDir>/tests/support/english.ts',
      ],
    },
    {
      displayName: 'phone',
      preset: 'jest-expo/ios',
      transform: { '\\.mjs$': '@swc/jest' },
      testMatch: ['<rootDir>/tests/**/*.native.test.ts?(x)'],
      moduleNameMapper: alias,
      transformIgnorePatterns: [
        `/node_modules/(?!(${esmOnly}|react-native.*|@react-native.*|expo.*|@expo.*|@shopify|standard-navigation)/)`,
      ],
      setupFiles: [
        '<rootDir>/tests/support/seedProperties.ts',
        '<rootDir>/tests/support/english.ts',
      ],
    },
  ],
};
