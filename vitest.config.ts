import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

// These run on both engines, except files named *.embedded.test.ts or *.postgres.test.ts.
const serverTests = ['apps/server/src/**/*.test.ts', 'lib/db/src/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // A worker loads the server and compiles the embedded engine once.
    isolate: false,
    setupFiles: 'scripts/lib/restore-globals.js',
    projects: [
      { extends: true, test: { name: 'rules', include: ['lib/{rules,contract}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'embedded',
          include: serverTests,
          exclude: [...defaultExclude, '**/*.postgres.test.ts'],
          env: { TEST_DATABASE_URL: '' },
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: serverTests,
          exclude: [...defaultExclude, '**/*.embedded.test.ts'],
          globalSetup: 'lib/db/src/testing/global-setup.ts',
        },
      },
      {
        extends: true,
        resolve: { alias: { '@': fileURLToPath(new URL('apps/teacher', import.meta.url)) } },
        test: { name: 'sync', include: ['apps/teacher/services/**/*.node.test.ts'] },
      },
    ],
  },
});
