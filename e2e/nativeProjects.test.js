import assert from 'node:assert/strict';
import { open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { glob } from 'tinyglobby';

import common from '../mobile/src/i18n/common.js';
import { runExpo } from '../scripts/lib/expo.js';
import { ROOT } from '../scripts/lib/run.js';
import { temporaryFolder } from './support/index.js';

async function introspect() {
  const folder = await temporaryFolder();
  const file = await open(join(folder, 'config.json'), 'w');
  await runExpo(['config', '--type', 'introspect', '--json'], { stdio: ['ignore', file.fd, 2] });
  await file.close();
  const text = await readFile(join(folder, 'config.json'), 'utf8');
  await rm(folder, { recursive: true });
  return JSON.parse(text);
}

const config = await introspect();
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for what the app uses, counting what libraries merge in', async () => {
  const own = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set(own.map((entry) => entry['android:name']));
  const pattern = '{,mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml';
  for (const file of await glob(pattern, { cwd: ROOT })) {
    const xml = await readFile(join(ROOT, file), 'utf8');
    for (const [, name] of xml.matchAll(/<uses-permission[^>]*name="([^"]+)"/g)) asked.add(name);
  }
  for (const entry of own)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android makes no backup, whatever a library says, and allows no plain HTTP', () => {
  const application = manifest.application[0].$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['tools:replace'], 'android:allowBackup');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
});

test('iOS asks for three things, each worded in both languages, and has no push capability', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) {
    assert.equal(ios.infoPlist[key], config.locales.en.ios[key]);
    assert.match(config.locales.ar.ios[key], /^\P{Script=Latin}+$/u);
  }
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['processing']);
});

test('the icon carries the name that the app calls itself, in each language', () => {
  for (const [language, words] of Object.entries(config.locales)) {
    const { appName } = common[language].common;
    assert.deepEqual([words.ios.CFBundleDisplayName, words.android.app_name], [appName, appName]);
  }
});
