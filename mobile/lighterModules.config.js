// Metro bundles whole packages. These parts would add over 100 kB, gzipped, that nothing uses.
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join, sep } = require('node:path');

// Each is only re-exported by its package, never called by it.
const UNUSED = [
  {
    within: '/node_modules/zod/',
    imports: /\/(locales\/index|compile|serialize|deserialize|from-json-schema)\.js$/,
  },
  { within: '/node_modules/react-i18next/', imports: /\/(Icu)?Trans(WithoutContext)?\.js$/ },
  // NativeWind loads this index, which has every component. Other code imports each by its path.
  {
    within: '/node_modules/react-native-web/dist/index.js',
    imports:
      /\/(Button|CheckBox|Clipboard|LayoutAnimation|PanResponder|Picker|ProgressBar|Share|Touchable|YellowBox)$/,
  },
  // XMLHttpRequest comes first in axios's list, and every browser has it.
  { within: '/node_modules/axios/lib/adapters/', imports: /\/fetch\.js$/ },
];

const ICON_TABLE = 'glyphmaps/MaterialCommunityIcons.json';
const USED_ICONS = join(__dirname, 'node_modules/.used-icons/table.json');

/** The icon table cut down to the names that appear in quotes somewhere in our source. */
function writeUsedIcons() {
  const all = require(`@expo/vector-icons/build/vendor/react-native-vector-icons/${ICON_TABLE}`);
  const quoted = readdirSync(join(__dirname, 'src'), { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap(
      (file) =>
        readFileSync(join(__dirname, 'src', file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ??
        [],
    );
  const used = new Set(quoted);
  mkdirSync(dirname(USED_ICONS), { recursive: true });
  writeFileSync(
    USED_ICONS,
    JSON.stringify(Object.fromEntries(Object.entries(all).filter(([name]) => used.has(name)))),
  );
}

writeUsedIcons();

exports.resolveLighter = (context, request, platform) => {
  const origin = context.originModulePath.replaceAll(sep, '/');
  if (UNUSED.some(({ within, imports }) => origin.includes(within) && imports.test(request))) {
    return { type: 'empty' };
  }
  // In development the whole table stays, so that a new icon needs no restart.
  if (request.endsWith(ICON_TABLE) && !context.dev)
    return { type: 'sourceFile', filePath: USED_ICONS };
  return context.resolveRequest(context, request, platform);
};
