// Test workers inherit this zone, which has daylight-saving changes.
process.env.TZ = 'Europe/London';

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Name prefixes of the packages that ship ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-error-boundary',
  'react-native',
  'saxen',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
  '/node_modules/react-native-reanimated/plugin/',
];

/** Layers that import no React Native module, so one run covers both platforms. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/{domain,formats,storage,store,config,dev}/**/*.test.ts'],
  moduleNameMapper: PATH_ALIASES,
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,components,services}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native-modules.ts'],
    moduleNameMapper: {
      ...PATH_ALIASES,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
  // A worker's heap grows to over 1 GB, and freeing it at exit can exceed the default of 500 ms.
  workerGracefulExitTimeout: 10_000,
};
