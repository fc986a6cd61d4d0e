const FEATURES = [
  'inbox',
  'people',
  'directory',
  'accounts',
  'consent',
  'billing',
  'visits',
  'records',
  'erasure',
];

function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } };
}

const featureOrder = FEATURES.slice(0, -1).map((feature, position) =>
  forbid(
    `${feature}-uses-only-earlier-features`,
    `^apps/server/src/features/${feature}/`,
    `^apps/server/src/features/(${FEATURES.slice(position + 1).join('|')})/`,
  ),
);

export default {
  forbidden: [
    forbid('contract-stands-alone', '^packages/contract/', '^(apps|cli)/'),
    forbid('app-uses-only-the-contract', '^apps/mobile/', '^(apps/(server|sandbox)|cli)/'),
    forbid('server-never-uses-the-sandbox', '^apps/server/', '^(apps/(sandbox|mobile)|cli)/'),
    forbid('serve-never-uses-the-sandbox', '^cli/(serve|migrate|process)', '^apps/sandbox/'),
    forbid(
      'features-stand-on-top',
      '^apps/server/src/(db|gateways|platform)/',
      '^apps/server/src/features/',
    ),
    forbid(
      'wire-formats-stay-in-gateways',
      '^apps/server/src/features/',
      '^apps/server/src/gateways/\\w+/(?!index)',
    ),
    ...featureOrder,
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: { path: '\\.test\\.tsx?$|/testing/|/dist/|node_modules' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/import-alias.cjs' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
