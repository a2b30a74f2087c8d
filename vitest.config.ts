import { defineConfig } from 'vitest/config';

// Files named *.test.tsx mount React Native screens and run under Jest instead.
export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
