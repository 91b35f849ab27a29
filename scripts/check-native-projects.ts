// Generates both native projects in a temporary directory and checks their configuration.
// It compiles nothing, so it needs neither Xcode nor the Android SDK.
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'targets'];

const MAPS_KEYS = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
const EXPECTED_USAGE_KEYS = ['NSLocationWhenInUseUsageDescription'];
const EXPECTED_BACKGROUND_MODES = ['fetch', 'location', 'processing'];
const FRENCH_USAGE_TEXT_PATTERN = /^Pépin utilise /;
// A build phase of expo-dev-client removes the key with this text from release builds.
const DEV_CLIENT_USAGE_TEXT_PATTERN = /^Expo Dev Launcher /;

interface AutolinkedModule {
  pods?: { podName: string }[];
  projects?: { sourceDir: string }[];
}

const repositoryRoot = path.resolve(__dirname, '..');
const projectRoot = mkdtempSync(path.join(tmpdir(), 'pepin-native-'));

function runTool(name: string, args: string[]): string {
  return execFileSync(path.join(repositoryRoot, 'node_modules/.bin', name), args, {
    cwd: projectRoot,
    encoding: 'utf8',
    env: { ...process.env, ...MAPS_KEYS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(projectRoot, filePath), 'utf8');
}

function generateProjects(): void {
  for (const input of PROJECT_INPUTS) {
    cpSync(path.join(repositoryRoot, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(repositoryRoot, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install']);
}

function resolveModules(platform: 'apple' | 'android'): AutolinkedModule[] {
  const output = runTool('expo-modules-autolinking', ['resolve', '--platform', platform, '--json']);
  assert.match(output, /LiveActivityModule/, `LiveActivityModule is not linked on ${platform}`);
  return (JSON.parse(output) as { modules: AutolinkedModule[] }).modules;
}

/** Merges the app's manifest with those of the autolinked Expo modules, as Gradle would. */
async function listAndroidPermissions(modules: AutolinkedModule[]): Promise<string[]> {
  const manifestPaths = modules
    .flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir))
    .concat(path.join(projectRoot, 'android/app'))
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') {
      names.delete($['android:name']);
    }
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroidProject(): Promise<void> {
  const permissions = await listAndroidPermissions(resolveModules('android'));
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
}

function checkInfoPlist(): void {
  const infoPath = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Info.plist');
  const info = plist.parse(readProjectFile(infoPath)) as Record<string, unknown>;
  const usageKeys = Object.keys(info).filter(
    (key) =>
      key.endsWith('UsageDescription') && !DEV_CLIENT_USAGE_TEXT_PATTERN.test(String(info[key])),
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(String(info[key]), FRENCH_USAGE_TEXT_PATTERN, `${key} is not the French text`);
  }
  assert.deepEqual(String(info.UIBackgroundModes).split(',').sort(), EXPECTED_BACKGROUND_MODES);
  assert.equal(info.NSSupportsLiveActivities, true, 'NSSupportsLiveActivities is not true');
}

function checkIosProject(): void {
  const podNames = resolveModules('apple').flatMap(({ pods = [] }) =>
    pods.map((pod) => pod.podName),
  );
  assert.ok(podNames.includes('LiveActivity'), 'The LiveActivity pod is not linked');
  assert.match(
    readProjectFile(IOSConfig.Paths.getPBXProjectPath(projectRoot)),
    /DepartureWidget\.appex in Embed/,
    'DepartureWidget.appex is not embedded in the app target',
  );
  assert.equal(
    readProjectFile('targets/departure-widget/DepartureAttributes.swift'),
    readProjectFile('modules/live-activity/ios/DepartureAttributes.swift'),
    'The two copies of DepartureAttributes.swift differ',
  );
  checkInfoPlist();
}

// Without its key, the map crashes on Android and is left out of the iOS build.
function checkGoogleMaps(): void {
  const expectedTexts = {
    'android/app/src/main/AndroidManifest.xml': MAPS_KEYS.GOOGLE_MAPS_ANDROID_API_KEY,
    [IOSConfig.Paths.getAppDelegateFilePath(projectRoot)]: MAPS_KEYS.GOOGLE_MAPS_IOS_API_KEY,
    'ios/Podfile': 'react-native-maps/Google',
  };
  for (const [filePath, text] of Object.entries(expectedTexts)) {
    assert.ok(readProjectFile(filePath).includes(text), `${filePath} does not contain "${text}"`);
  }
}

async function checkNativeProjects(): Promise<void> {
  try {
    generateProjects();
    await checkAndroidProject();
    checkIosProject();
    checkGoogleMaps();
    console.log(
      'The module, the widget and the map are linked, and the permissions are as expected.',
    );
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
