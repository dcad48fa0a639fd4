// Checks what Expo generates for the iOS and Android builds. It needs neither platform's SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { app, root } from './lib/run.js';

const modules = join(root, 'node_modules');
const copy = mkdtempSync(join(tmpdir(), 'tasmee-native-'));
for (const part of ['app.config.ts', 'package.json', 'assets/images']) {
  cpSync(join(app, part), join(copy, part), { recursive: true });
}
symlinkSync(modules, join(copy, 'node_modules'));
after(() => rmSync(copy, { recursive: true }));

const read = (path) => readFileSync(join(copy, path), 'utf8');

/** Runs a package's script with none of the shell's variables, as Xcode does. */
async function runScript(script, args, cwd = copy) {
  const env = { PATH: process.env.PATH, HOME: copy, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return (await promisify(execFile)(process.execPath, [join(modules, script), ...args], { cwd, env })).stdout;
}

test('the projects have a build number and both languages, and ask only for what the app uses', async () => {
  await runScript('.bin/expo', ['prebuild', '--no-install']);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g)];
  assert.deepEqual(
    asked.map(([, name]) => name),
    ['INTERNET', 'VIBRATE'],
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(read('ios/Tasmee/Tasmee.entitlements'), /<key>/);

  const plist = read('ios/Tasmee/Info.plist').replace(/\s/g, '');
  assert.doesNotMatch(plist, /UsageDescription|UIBackgroundModes/);
  const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const [, build] = /versionCode (\d+)/.exec(read('android/app/build.gradle'));
  assert.ok(Number(build) > 1);
  assert.ok(plist.includes(`<key>CFBundleVersion</key><string>${build}<`));
  assert.ok(plist.includes(`<key>CFBundleShortVersionString</key><string>${version}<`));

  for (const locale of readdirSync(join(app, 'locales')).filter((name) => !name.includes('.'))) {
    assert.ok(plist.includes(`<string>${locale}</string>`), locale);
    assert.ok(read('android/app/src/main/res/xml/locales_config.xml').includes(`"${locale}"`), locale);
  }
});

test('a release builds only with the https address of a server that phones can reach', async () => {
  function embedSettings(address) {
    writeFileSync(join(copy, '.env'), address ? `TASMEE_API_URL=${address}` : '');
    // The step of the Xcode and Gradle builds that puts the settings in the app.
    return runScript('expo-constants/scripts/getAppConfig.js', [copy, copy, 'ios', 'false', 'production']);
  }
  for (const address of [null, 'https://localhost:4000', 'https://127.0.0.1', 'http://tasmee.example.org']) {
    await assert.rejects(embedSettings(address), /A release needs the https address/);
  }
  await embedSettings('https://tasmee.example.org');
  assert.equal(JSON.parse(read('app.config')).extra.apiUrl, 'https://tasmee.example.org');
});

for (const platform of ['ios', 'android']) {
  test(`every dependency with ${platform} code is linked, in one version`, async () => {
    const ask = async (command) =>
      JSON.parse(await runScript('.bin/expo-modules-autolinking', [command, '--platform', platform, '--json'], app));
    const [expo, reactNative, found] = await Promise.all(['resolve', 'react-native-config', 'verify'].map(ask));
    const linked = [...expo.modules.map(({ packageName }) => packageName), ...Object.keys(reactNative.dependencies)];
    const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter((name) =>
      existsSync(join(modules, name, platform)),
    );
    assert.ok(native.includes('expo-sqlite'));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
    assert.deepEqual(found.duplicates, []);
  });
}
