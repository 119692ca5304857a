// Test workers inherit this zone, which has daylight-saving changes.
process.env.TZ = 'Europe/London';

const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Layers that import no React Native module, so one run covers both platforms. */
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/{domain,formats,storage,store,config,dev}/**/*.test.ts'],
  moduleNameMapper: PATH_ALIASES,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,components,services}/**/*.test.{ts,tsx}'],
    moduleNameMapper: PATH_ALIASES,
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
