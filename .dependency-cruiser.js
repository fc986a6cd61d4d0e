const FEATURES = [
  'terms',
  'inbox',
  'people',
  'directory',
  'accounts',
  'consent',
  'billing',
  'visits',
  'consultation',
  'records',
  'support',
  'erasure',
  'merging',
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

const frontDoors = {
  name: 'features-are-entered-by-their-front-door',
  severity: 'error',
  from: { path: '^apps/server/src/(?:features/(\\w+)/|[^/]+$)' },
  to: {
    path: '^apps/server/src/features/',
    pathNot: ['^apps/server/src/features/$1/', '^apps/server/src/features/\\w+/index\\.ts$'],
  },
};

export default {
  forbidden: [
    forbid('contract-stands-alone', '^packages/contract/', '^(apps|cli)/'),
    forbid('app-uses-only-the-contract', '^apps/mobile/', '^(apps/(server|sandbox)|cli)/'),
    forbid('server-never-uses-the-sandbox', '^apps/server/', '^(apps/(sandbox|mobile)|cli)/'),
    forbid('only-the-demo-uses-the-sandbox', '^cli/(?!demo\\.ts$)', '^apps/sandbox/'),
    forbid('only-main-starts-the-demo', '^cli/(?!main\\.ts$)', '^cli/demo\\.ts$'),
    forbid(
      'features-stand-on-top',
      '^apps/server/src/(db|gateways|platform)/',
      '^apps/server/src/features/',
    ),
    forbid(
      'wire-formats-stay-in-gateways',
      '^apps/server/src/features/',
      '^apps/server/src/gateways/(?!\\w+/index\\.ts$)',
    ),
    forbid('db-stands-at-the-bottom', '^apps/server/src/db/', '^apps/server/src/(?!db/)'),
    {
      name: 'platform-knows-only-the-types-of-gateways',
      severity: 'error',
      from: { path: '^apps/server/src/platform/' },
      to: { path: '^apps/server/src/gateways/', dependencyTypesNot: ['type-only'] },
    },
    forbid(
      'jobs-need-no-http-server',
      '^apps/server/src/(platform/jobs/|create-context)',
      '^apps/server/src/platform/http/',
    ),
    {
      name: 'lib-holds-only-the-device',
      severity: 'error',
      from: { path: '^apps/mobile/lib/' },
      to: { path: '^apps/mobile/(app|components|context|store)/' },
    },
    forbid(
      'patient-and-doctor-share-no-screens',
      '^apps/mobile/components/patient/',
      '^apps/mobile/components/doctor/',
    ),
    forbid(
      'doctor-and-patient-share-no-screens',
      '^apps/mobile/components/doctor/',
      '^apps/mobile/components/patient/',
    ),
    frontDoors,
    ...featureOrder,
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
  ],
  options: {
    exclude: { path: '\\.test\\.tsx?$|/dist/|node_modules' },
    // Test helpers may import anything, but an import of one is checked like any other.
    doNotFollow: { path: '/testing/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/import-alias.cjs' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
