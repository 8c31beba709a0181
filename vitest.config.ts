import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: { include: ['{core,server,scripts,mobile/src}/**/*.test.ts'], testTimeout: 30_000, hookTimeout: 30_000 },
});
