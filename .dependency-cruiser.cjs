// A folder may import only from folders that come after it here.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'store',
  'services',
  'formats',
  'play',
  'sign',
  'types',
  'theme',
  'constants',
  'assets',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-downwards`,
        { path: `^src/${layer}/` },
        { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
      ),
    ),
    forbid(
      'only-entry-points-import-adapters',
      { path: '^(src/|App)', pathNot: '^src/platform/' },
      { path: '^src/platform/' },
    ),
    forbid(
      'adapters-know-no-screens-or-state',
      { path: '^src/platform/' },
      { path: '^src/(navigation|screens|components|store)/' },
    ),
    forbid(
      'platforms-stay-apart',
      { path: '^src/platform/(native|web)/' },
      { path: '^src/platform/(native|web)/', pathNot: '^src/platform/$1/' },
    ),
    forbid(
      'pure-folders-know-no-react',
      { path: '^src/(formats|play|sign)/' },
      { path: 'node_modules/(@?react|expo)' },
    ),
    forbid(
      'no-stand-ins-in-the-app',
      { path: '^(src/|App|index)' },
      { path: '^(dev|test|e2e|bench)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
  },
};
