/**
 * Generates both native projects in a temporary folder, which needs no native SDK, and checks what
 * they ask of the phone. Gradle also merges the manifests of Maven libraries, which this cannot see.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { join, resolve } from 'node:path';

const NEEDED = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
];

const read = (...path) => readFileSync(join(...path), 'utf8');

function permissionsIn(manifest, removed = false) {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
}

function libraryManifests() {
  return Object.keys(JSON.parse(read('package.json')).dependencies)
    .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => read(path));
}

function checkAndroid(project) {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  const removed = permissionsIn(manifest, true);
  const asked = [manifest, ...libraryManifests()].flatMap((text) => permissionsIn(text));
  const kept = [...new Set(asked)].filter((name) => !removed.includes(name)).sort();
  assert.deepEqual(kept, NEEDED);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.match(manifest, /android:scheme="tajhiz"/);
  assert.match(manifest, /default_notification_channel_id" android:value="updates"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read(project, 'android/app/build.gradle'), /versionCode \d{5}/);
  console.log(`Android asks for ${kept.join(', ')}`);
}

function checkIos(project) {
  const plists = readdirSync(join(project, 'ios')).map((name) =>
    join(project, 'ios', name, 'Info.plist'),
  );
  const plist = read(plists.find(existsSync));
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), null);
  assert.match(plist, /<string>tajhiz<\/string>/);
  console.log('iOS declares no usage description');
}

// Beside the app, so that the paths in its configuration still resolve.
const project = mkdtempSync(resolve('../.prebuild-'));
try {
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(name, join(project, name), { recursive: true });
  for (const name of ['node_modules', 'src'])
    symlinkSync(resolve(name), join(project, name), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  );
  checkAndroid(project);
  checkIos(project);
} finally {
  rmSync(project, { recursive: true });
}
