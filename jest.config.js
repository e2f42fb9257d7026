const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@open-draft',
  'd3-[^/]+',
  'gifted-charts-core',
  'internmap',
  'reanimated-color-picker',
  'rettime',
  'standard-navigation',
  'until-async',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  testEnvironment: '<rootDir>/tests/support/time-zone-environment.js',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  moduleNameMapper: { '\\.svg$': '<rootDir>/tests/support/SvgStub.tsx', '^@/(.*)$': '<rootDir>/src/$1' },
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/platform/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/tests/**/*.test.tsx', '<rootDir>/tests/platform/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/react-native-setup.ts'],
    },
  ],
};
