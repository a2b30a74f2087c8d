const project = platform => ({
  preset: `jest-expo/${platform}`,
  // Files named *.test.ts hold no components and run under Vitest instead.
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeModules.ts'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
