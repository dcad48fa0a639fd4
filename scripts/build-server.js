import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

// The root package lists just what cannot be bundled: native code, and WebAssembly found by path.
const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await Promise.all(
  ['dist/server', 'dist/family', 'dist/migrations'].map((dir) => rm(dir, { recursive: true, force: true })),
);
await build({
  entryPoints: { tasmee: 'apps/server/src/cli/main.ts' },
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  // V8 keeps the source in its heap, and lets that heap grow to four times what is kept. Names stay, for the logs.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: [...Object.keys(dependencies), 'pg-native'],
  // Other packages' malformed manifests are nothing that a user can act on.
  logOverride: { 'package.json': 'silent' },
  // Bundled CommonJS packages still require Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module';const require=requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
});
await build({
  entryPoints: ['index.html', 'page.ts', 'page.css'].map((name) => `apps/server/family/${name}`),
  outdir: 'dist/family',
  bundle: true,
  minify: true,
  target: ['chrome90', 'safari15'],
  loader: { '.html': 'copy', '.ttf': 'file' },
  logLevel: 'warning',
});
await cp('apps/teacher/assets/notices.txt', 'dist/server/THIRD-PARTY-NOTICES.txt');
await cp('lib/db/migrations', 'dist/migrations', {
  recursive: true,
  filter: (path) => !path.endsWith('_snapshot.json'),
});
