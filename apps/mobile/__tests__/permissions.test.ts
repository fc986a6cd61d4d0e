import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

// The stores review every permission, and a library can add one unasked.

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  // For a headset in a call, up to Android 11.
  'BLUETOOTH',
  'CAMERA',
  // expo-screen-capture crashes without it on Android 14.
  'DETECT_SCREEN_CAPTURE',
  // For a call that goes on in the background.
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  // react-native-incall-manager holds one during a call.
  'WAKE_LOCK',
];

// expo-calendar stops at launch unless all four of its own are declared. Only iOS 16 and older ever ask.
const IOS_PERMISSIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
];

/** For finding a development server. The build of a release removes it. */
const DEVELOPMENT_ONLY = 'NSLocalNetworkUsageDescription';

const appFolder = join(__dirname, '..');
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: appFolder, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
);
const { android, ios } = config._internal.modResults;

/** Gradle merges these into the app's manifest, which introspection does not show. */
function permissionsOfLibrary(name: string) {
  const manifest = join(
    appFolder,
    '../../node_modules',
    name,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifest)) return [];
  const uses = readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*name="([^"]+)"/g);
  return [...uses].map(([, permission]) => permission);
}

test('Android gets the listed permissions and no other', () => {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const granted = new Set(Object.keys(dependencies).flatMap(permissionsOfLibrary));
  for (const entry of own) {
    if (entry['tools:node'] === 'remove') granted.delete(entry['android:name']);
    else granted.add(entry['android:name']);
  }
  const names = [...granted].map((name) => name.replace('android.permission.', ''));
  expect(names.sort()).toEqual(ANDROID_PERMISSIONS);
});

test('iOS declares the listed permissions, each explained in three languages', () => {
  const declared = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY,
  );
  expect(declared.sort()).toEqual(IOS_PERMISSIONS);
  for (const language of ['en', 'hy', 'ru'])
    expect(Object.keys(config.locales[language].ios).sort()).toEqual(IOS_PERMISSIONS);
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
});

test('the call’s foreground service is declared for the microphone', () => {
  const [{ service }] = android.manifest.manifest.application;
  expect(service.map(({ $ }) => $)).toEqual([
    {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'microphone',
      'android:stopWithTask': 'true',
    },
  ]);
});

test('notifications have an icon, and the launch a splash screen', () => {
  const [{ 'meta-data': metaData }] = android.manifest.manifest.application;
  expect(metaData.map(({ $ }) => $['android:resource'])).toContain('@drawable/notification_icon');
  expect(JSON.stringify(android.styles)).toContain('@drawable/splashscreen_logo');
  expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
});
