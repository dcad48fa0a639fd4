import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '@tasmee/db/testing/folders';
import { expect, test } from 'vitest';
import { noticesFor } from '../../../../scripts/lib/notices.js';

test('the notices cover every package that is shipped, however deep, and refuse one with no licence', () => {
  const root = temporaryFolder();
  function add(path, manifest, licence?) {
    mkdirSync(join(root, path), { recursive: true });
    writeFileSync(join(root, path, 'package.json'), JSON.stringify({ version: '1.0.0', ...manifest }));
    if (licence) writeFileSync(join(root, path, 'LICENSE.md'), licence);
  }
  add('.', { dependencies: { outer: '1' }, devDependencies: { tool: '1' } });
  add('node_modules/tool', { name: 'tool' });
  add('node_modules/outer', { name: 'outer', dependencies: { inner: '1' } }, 'The terms of outer');
  const inner = 'node_modules/outer/node_modules/inner';

  add(inner, { name: 'inner', license: 'ISC' });
  expect(noticesFor({ root, projects: ['.'] })).toMatch(/inner 1.0.0.*ISC.*outer 1.0.0.*The terms of outer/s);
  add(inner, { name: 'inner' });
  expect(() => noticesFor({ root, projects: ['.'] })).toThrow('cannot be shipped: inner 1.0.0');
});
