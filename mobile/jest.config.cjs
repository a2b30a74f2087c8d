const project = platform => ({
  preset: `jest-expo/${platform}`,
  // Files named *.test.ts hold no components and run under Vitest instead.
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 180_000,
  // Most of the time goes on compiling React Native, which more workers would each do again.
  maxWorkers: 2,
};
