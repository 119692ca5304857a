import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { PROJECT_ROOT, runExpo } from './expo-cli';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory: string;

function getGeneratedPath(relativePath: string): string {
  return path.join(projectDirectory, 'android', relativePath);
}

function getManifestPath(sourceSet: string): string {
  return getGeneratedPath(`app/src/${sourceSet}/AndroidManifest.xml`);
}

function readGeneratedFile(relativePath: string): string {
  return fs.readFileSync(getGeneratedPath(relativePath), 'utf8');
}

async function readPermissionElements(
  manifestPath: string,
): Promise<AndroidConfig.Manifest.ManifestUsesPermission[]> {
  // `readAndroidManifestAsync` rejects the empty manifest that many libraries have.
  const xml = await XML.readXMLAsync({ path: manifestPath });
  return (xml as AndroidConfig.Manifest.AndroidManifest).manifest['uses-permission'] ?? [];
}

function listLibraryManifestPaths(): string[] {
  const { packages } = JSON.parse(
    fs.readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'),
  );
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

/** Merges the libraries' and the app's permissions in Gradle's order of priority. */
async function getMergedPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const manifestPaths = [
    ...listLibraryManifestPaths(),
    getManifestPath('main'),
    getManifestPath(buildType),
  ];
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    for (const { $: attributes } of await readPermissionElements(manifestPath)) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function getApplicationAttributes(): Promise<Record<string, string | undefined>> {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(getManifestPath('main'))).$;
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'leadline-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install', '--platform', 'android']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test('a release build has only the permissions that the app uses, and no network access', async () => {
  expect(await getMergedPermissions('release')).toEqual([
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    'android.permission.READ_CONTACTS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
  ]);
});

test('a debug build keeps the network access that Metro needs', async () => {
  expect(await getMergedPermissions('debug')).toContain('android.permission.INTERNET');
});

test('the manifest removes the push permission that Firebase declares', () => {
  expect(readGeneratedFile('app/src/main/AndroidManifest.xml')).toContain(
    'android:name="com.google.android.c2dm.permission.RECEIVE" tools:node="remove"',
  );
});

test('cloud backup is disabled', async () => {
  expect(await getApplicationAttributes()).toHaveProperty('android:allowBackup', 'false');
});

test('a phone-to-phone transfer excludes the database', async () => {
  expect(await getApplicationAttributes()).toHaveProperty(
    'android:dataExtractionRules',
    '@xml/data_extraction_rules',
  );
  expect(readGeneratedFile('app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>.*<exclude domain="database" path="\."\/>.*<\/device-transfer>/s,
  );
});

test('the AsyncStorage database may grow to 1,024 MB', () => {
  expect(readGeneratedFile('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
});

test('the app theme has an accent color', () => {
  expect(readGeneratedFile('app/src/main/res/values/styles.xml')).toContain(
    '<item name="colorAccent">@color/colorAccent</item>',
  );
});

test.each([
  ['values', '#346556'],
  ['values-night', '#7FC7AE'],
])('the accent color in %s is %s', (resourceDirectory, expectedColor) => {
  expect(readGeneratedFile(`app/src/main/res/${resourceDirectory}/colors.xml`)).toContain(
    `<color name="colorAccent">${expectedColor}</color>`,
  );
});
