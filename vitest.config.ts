import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{cli,contract,engine,server,webview}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
