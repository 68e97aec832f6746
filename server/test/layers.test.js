import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { ESLint } from 'eslint';

const eslint = new ESLint({
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  ruleFilter: ({ ruleId }) => /no-(restricted|nodejs)-/.test(ruleId),
});

async function faultsIn(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  assert.ok(!messages.some(({ fatal }) => fatal), code);
  return messages.length;
}

const SERVER_LAYERS = [
  'scripts/serve.js',
  'app.js',
  'routes/index.js',
  'jobs/index.js',
  'middleware/errors.js',
  'controllers/health.js',
  'models/Account.js',
  'gateways/index.js',
  'utils/log.js',
];
const APP_LAYERS = [
  'App.jsx',
  'navigation/RootNavigator.jsx',
  'screens/profile/EditProfileScreen.jsx',
  'components/common/Button.jsx',
  'hooks/useProfile.js',
  'services/socket.js',
  'api/http.js',
  'stores/session.js',
  'config/server.js',
];

for (const [root, files] of Object.entries({ server: SERVER_LAYERS, 'mobile/src': APP_LAYERS })) {
  test(`in ${root}, lint passes an import down the layers and refuses one up`, async () => {
    for (const [level, file] of files.entries()) {
      const toRoot = './'.concat('../'.repeat(file.split('/').length - 1));
      for (const [otherLevel, other] of files.entries()) {
        const path = toRoot + (root === 'server' ? other : other.replace(/\.jsx?$/, ''));
        const faults = await faultsIn(`${root}/${file}`, `import '${path}'; import('${path}');`);
        assert.equal(faults, otherLevel < level ? 2 : 0, `${file} imports ${other}`);
      }
    }
  });
}

test('lint keeps the rules pure, the parts apart, and calls out of where they would fail', async () => {
  for (const [file, code] of [
    ['rules/money.js', "import '../server/utils/ids.js';"],
    ['rules/money.js', "import 'node:fs';"],
    ['rules/money.js', 'Date.now();'],
    ['rules/money.js', 'new Date();'],
    ['server/controllers/health.js', "import 'express';"],
    ['server/controllers/health.js', 'Booking.distinct();'],
    ['server/app.js', "import '../mobile/src/config/server.js';"],
    ['server/app.js', "export * from './test/support/index.js';"],
    ['mobile/src/App.jsx', '[].toSorted();'],
    ['mobile/src/App.jsx', "require('../../server/app.js');"],
  ]) {
    assert.equal(await faultsIn(file, code), 1, `${file}: ${code}`);
  }
});
