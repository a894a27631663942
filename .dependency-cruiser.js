const MAY_IMPORT = {
  domain: [],
  ui: [],
  data: ['domain'],
  text: ['domain', 'data'],
  device: ['domain', 'data'],
  state: ['domain', 'data', 'text', 'device', 'ui'],
  parts: ['domain', 'data', 'text', 'device', 'ui', 'state'],
  features: ['domain', 'data', 'text', 'device', 'ui', 'state', 'parts'],
};

const layerRules = Object.entries(MAY_IMPORT).map(([layer, lower]) => ({
  name: `${layer}-imports-only-lower-layers`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...lower].join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'features-never-import-each-other',
      severity: 'error',
      from: { path: '^src/features/([^/]+)/' },
      to: { path: '^src/features/', pathNot: '^src/features/$1/' },
    },
    {
      name: 'domain-and-data-run-in-node',
      severity: 'error',
      from: { path: '^src/(domain|data)/' },
      to: { path: 'node_modules/(react|expo|@expo|@lingui)' },
    },
    {
      name: 'scripts-never-import-tests',
      comment: 'What both need is in scripts/harness.',
      severity: 'error',
      from: { path: '^scripts/' },
      to: { path: '^(tests|e2e)/' },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-utils-drawer', severity: 'error', from: {}, to: { path: '^src/.*/utils?[/.]' } },
    {
      name: 'own-imports-resolve',
      severity: 'error',
      from: {},
      to: { couldNotResolve: true, path: '^(@/|\\.)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.web.ts', '.web.tsx', '.js'],
    },
  },
};
