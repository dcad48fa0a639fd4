const { join } = require('node:path');

const TESTS = String.raw`\.test\.tsx?$|/testing/`;
const app = (...folders) => `^apps/teacher/(${folders.join('|')})/`;
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: { path: to },
});

module.exports = {
  forbidden: [
    // apps → contract, db → rules
    forbid('libraries-know-no-app', '^lib/', '^apps/'),
    forbid('rules-stand-alone', '^lib/rules/', '^lib/(contract|db)/'),
    forbid('contract-knows-no-database', '^lib/contract/', '^lib/db/'),
    forbid('database-knows-no-contract', '^lib/db/', '^lib/contract/'),
    forbid('phone-knows-no-server', '^apps/teacher/', '^(apps/server|lib/db)/'),
    forbid('server-knows-no-phone', '^apps/server/', '^apps/teacher/'),

    // routes → components → hooks → services
    forbid('nothing-imports-a-route', '^apps/teacher/(?!app/)', app('app')),
    forbid('hooks-know-no-component', app('hooks', 'contexts'), app('components')),
    forbid('screens-call-no-api', app('app', 'components'), `${app('services/api')}(?!address)|/useServer\\.ts$`),
    forbid('services-know-no-screen', app('services'), app('components', 'hooks', 'contexts')),
    forbid(
      'services-know-no-react',
      app('services'),
      'node_modules/(@types/)?(react|react-i18next|@tanstack/react-query)/',
    ),

    forbid('product-imports-no-test-code', '^(apps|lib)/', `^(apps|lib)/.*(${TESTS})`),
    {
      name: 'no-import-cycle',
      severity: 'error',
      from: { path: '^(apps|lib)/' },
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    // An alias that stopped resolving would silently switch the rules above off.
    {
      name: 'own-imports-resolve',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|@tasmee/|[.])' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/teacher/(dist|android|ios|[.]expo)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: join(__dirname, 'scripts/lib/aliases.cjs') },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
