import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folders = {
  domain: 'packages/domain/test',
  server: 'apps/server/test',
  app: 'apps/mobile/test/node',
  system: 'test',
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: Object.entries(folders).map(([name, folder]) => ({
      extends: true,
      test: { name, include: [`${folder}/**/*.test.ts`] },
    })),
  },
});
