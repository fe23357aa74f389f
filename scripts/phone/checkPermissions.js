import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { difference, partition, uniq } from 'es-toolkit/array';
import { XMLParser } from 'fast-xml-parser';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

// expo-dev-client's build phase removes its local network entry from release builds.
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const PROJECT_FILES = ['app.config.js', 'assets', 'package.json'];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName === 'uses-permission',
});

function readPermissionElements(manifestPath) {
  return xmlParser.parse(readFileSync(manifestPath)).manifest['uses-permission'] ?? [];
}

/** Gradle merges each library's manifest into the app's, less the permissions that it removes. */
function listAndroidPermissions(projectDirectory) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  const manifestPaths = [
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync),
  ];
  const [removedNames, requestedNames] = partition(
    manifestPaths.flatMap(readPermissionElements),
    (element) => element['tools:node'] === 'remove',
  ).map((elements) => elements.map((element) => element['android:name']));
  return uniq(difference(requestedNames, removedNames)).sort();
}

function listIosUsageKeys(projectDirectory) {
  const { plist } = xmlParser.parse(
    readFileSync(path.join(projectDirectory, 'ios/Steenke/Info.plist')),
  );
  return plist.dict.key.filter((key) => key.endsWith('UsageDescription')).sort();
}

/** Generates both native projects in a temporary directory, and checks what they ask for. */
export function checkPermissions() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'steenke-prebuild-'));
  try {
    for (const name of PROJECT_FILES) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });

    assert.deepEqual(listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
    assert.deepEqual(listIosUsageKeys(projectDirectory), EXPECTED_IOS_USAGE_KEYS);
    console.log('Both native projects ask only for the expected permissions.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
