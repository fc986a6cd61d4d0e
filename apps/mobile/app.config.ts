import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'am.ehealth.patient';
/** Drawn by assets/draw-icon.mjs. */
const ICON = './assets/icon.png';
const GREEN = '#047857';

/** Why iOS asks for a permission, in each language. */
const REASONS = {
  en: {
    camera: 'So that the doctor can see you in an online consultation.',
    microphone: 'So that the doctor can hear you in an online consultation.',
    calendar: 'To add a visit to your calendar.',
    unused: 'The app does not use this.',
  },
  hy: {
    camera: 'Որպեսզի բժիշկը ձեզ տեսնի առցանց խորհրդատվության ժամանակ։',
    microphone: 'Որպեսզի բժիշկը ձեզ լսի առցանց խորհրդատվության ժամանակ։',
    calendar: 'Այցը ձեր օրացույցում ավելացնելու համար։',
    unused: 'Հավելվածը սա չի օգտագործում։',
  },
  ru: {
    camera: 'Чтобы врач видел вас на онлайн-консультации.',
    microphone: 'Чтобы врач слышал вас на онлайн-консультации.',
    calendar: 'Чтобы добавить визит в ваш календарь.',
    unused: 'Приложение это не использует.',
  },
};

function usageDescriptions(reasons: (typeof REASONS)['en']): Record<string, string> {
  return {
    NSCalendarsUsageDescription: reasons.calendar,
    NSCalendarsFullAccessUsageDescription: reasons.calendar,
    NSCameraUsageDescription: reasons.camera,
    NSMicrophoneUsageDescription: reasons.microphone,
    NSRemindersUsageDescription: reasons.unused,
    NSRemindersFullAccessUsageDescription: reasons.unused,
  };
}

/** Libraries add these unasked. Google Play rejects an app that reads media without need. */
const UNUSED_ON_ANDROID = [
  'READ_CALENDAR',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
  'WRITE_EXTERNAL_STORAGE',
];

/** Gives the service of lib/call-service.android.ts its type, and ends it when the app is closed. */
const withCallService: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
    const attributes = {
      'android:name': name,
      'android:foregroundServiceType': 'microphone',
      'android:stopWithTask': 'true',
    };
    const others = application.service?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    application.service = [...others, { $: attributes }];
    return mod;
  });

const config: ExpoConfig = {
  name: 'Patient Health',
  slug: 'national-patient-health',
  version: '0.2.0',
  scheme: 'patienthealth',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: ICON,
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      // Local addresses are left open for a development build; a release accepts no http API.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
      // A call's sound goes on while the app is in the background.
      UIBackgroundModes: ['audio'],
      ...usageDescriptions(REASONS.en),
    },
  },
  locales: {
    en: { ios: usageDescriptions(REASONS.en) },
    hy: { ios: usageDescriptions(REASONS.hy) },
    ru: { ios: usageDescriptions(REASONS.ru) },
  },
  // Android refuses cleartext by default; Expo lifts that in the debug manifest only.
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: ICON },
    permissions: [
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: UNUSED_ON_ANDROID.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: ICON },
  plugins: [
    '@config-plugins/react-native-webrtc',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'hy', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: GREEN }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#F9FAFB' },
    ],
  ],
};

export default withCallService(config);
