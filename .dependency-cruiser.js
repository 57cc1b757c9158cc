const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const TESTS = '\\.test\\.tsx?$|/testing/';

export default {
  forbidden: [
    forbid('core-stands-alone', { path: '^core/' }, { path: '^(app|server)/|node_modules/(react|expo)' }),
    forbid('core-does-no-io', { path: '^core/', pathNot: TESTS }, { dependencyTypes: ['core'] }),
    forbid('app-never-imports-the-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-imports-the-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'only-hooks-and-context-call-services',
      { path: '^app/src/', pathNot: `^app/src/(hooks|context|services)/|${TESTS}` },
      { path: '^app/src/services/' },
    ),
    forbid(
      'only-navigation-imports-screens',
      { path: '^app/src/', pathNot: `^app/src/(screens|navigation)/|${TESTS}` },
      { path: '^app/src/screens/' },
    ),
    forbid(
      'services-know-nothing-of-the-interface',
      { path: '^app/src/services/', pathNot: TESTS },
      { path: '^app/src/(components|hooks|context)/' },
    ),
    forbid('the-product-never-imports-test-code', { pathNot: TESTS }, { path: TESTS }),
    forbid('no-cycles', {}, { circular: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
