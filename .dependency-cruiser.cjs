// Each list runs from the top floor down. Code imports only from floors below
// its own; folders that share a floor do not import each other.
const SERVER = [
  ['cli'],
  ['lifecycle'],
  ['wishes', 'goals', 'wallet', 'search', 'sealing', 'mail', 'host'],
  ['messages', 'invitations'],
  ['chats'],
  ['accounts'],
  ['circle'],
  ['media'],
  ['access'],
  ['platform'],
];

const APP = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks|context'],
  ['redux'],
  ['services'],
  ['crypto'],
  ['theme|i18n|config|utils|types'],
];

const floors = (base, list) =>
  list.flatMap((floor, level) =>
    floor.flatMap(folder => {
      const above = list
        .slice(0, level + 1)
        .flat()
        .filter(other => other !== folder);
      if (above.length === 0) return [];
      return {
        name: `floors: ${folder}`,
        severity: 'error',
        from: { path: `^${base}/(${folder})/` },
        to: { path: `^${base}/(${above.join('|')})/` },
      };
    }),
  );

const apart = (from, to) => ({
  name: `${from} stays out of ${to}`,
  severity: 'error',
  from: { path: `^${from}/` },
  to: { path: `^(${to})/` },
});

module.exports = {
  forbidden: [
    { name: 'no circles', severity: 'error', from: {}, to: { circular: true } },
    ...floors('server/src', SERVER),
    ...floors('app/src', APP),
    apart('app/src/crypto', 'app/src/(?!crypto)[^/]+'),
    apart('protocol', 'app|server'),
    apart('server', 'app'),
    apart('app', 'server'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|/testing/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'] },
  },
};
