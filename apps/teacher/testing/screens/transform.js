// Jest's transformer: Expo's Babel preset, run once on a file that is the same for both platforms.
const { createHash, randomUUID } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative } = require('node:path');
const babelJest = require('babel-jest');

/** Its imports register hooks and mocks, which Jest takes only before the tests begin. */
const TEST_CODE = /\.test\.|testing|jest|mock/i;

const hashOf = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex');
const setUp = hashOf(readFileSync(__filename), readFileSync(join(__dirname, '../../../../pnpm-lock.yaml')));

exports.createTransformer = (options) => {
  const babelWith = (presetOptions) =>
    babelJest.createTransformer({
      ...options,
      presets: options.presets.map((preset) => [preset, presetOptions]),
      plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
    });
  const eager = babelWith({});
  // As in the app's bundles, a module runs when it is first used. Most of them then never load.
  const lazy = babelWith({ lazyImports: (name) => !name.startsWith('@babel/runtime') });

  // Outside a release, the preset writes the platform only in place of this variable.
  const getCacheKey = (source, path, { instrument }) =>
    hashOf(setUp, source, path, instrument, source.includes('EXPO_OS') && options.caller.platform);

  // Jest keeps each project's results apart.
  function process(source, path, context) {
    const folder = join(context.config.cacheDirectory, 'both-platforms');
    const file = join(folder, getCacheKey(source, path, context));
    if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
    const babel = TEST_CODE.test(relative(context.config.rootDir, path)) ? eager : lazy;
    const result = babel.process(source, path, context);
    const draft = `${file}.${randomUUID()}`;
    mkdirSync(folder, { recursive: true });
    writeFileSync(draft, JSON.stringify(result));
    renameSync(draft, file);
    return result;
  }

  return { canInstrument: true, getCacheKey, process };
};
