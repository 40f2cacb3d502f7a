function forbidImport(name, fromPath, toPath) {
  return { name, severity: 'error', from: { path: fromPath }, to: { path: toPath } };
}

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-unresolved',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(\\.|@/|@philanthropy)' },
    },
    forbidImport('core-stands-alone', '^core/', '^(app|server)/'),
    forbidImport('app-knows-no-server', '^app/', '^server/'),
    forbidImport('server-knows-no-app', '^server/', '^app/'),
    forbidImport('source-knows-no-tooling', '^\\w+/src/', '^\\w+/(test|dev)/'),
    forbidImport(
      'ui-knows-no-api',
      '^app/src/(ui|platform)/',
      '^app/src/(api|features|forms|session|shell|views)/',
    ),
    forbidImport(
      'app-base-knows-no-feature',
      '^app/src/(api|forms|session|views)/',
      '^app/src/(features|shell)/',
    ),
    forbidImport(
      'server-base-knows-no-feature',
      '^server/src/(activity|adapters|db|documents|http|jobs|ledger)/',
      '^server/src/features/',
    ),
  ],
  options: {
    exclude: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
