import type { ExpoConfig } from 'expo/config';

const APP_ID = 'am.ehealth.patient';
/** Drawn by assets/draw-icon.mjs. */
const ICON = './assets/icon.png';

const config: ExpoConfig = {
  name: 'Patient Health',
  slug: 'national-patient-health',
  version: '0.1.0',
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
    },
  },
  // Android refuses cleartext by default; Expo lifts that in the debug manifest only.
  android: { package: APP_ID, allowBackup: false, adaptiveIcon: { foregroundImage: ICON } },
  web: { output: 'single', favicon: ICON },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'hy', 'ru'] }],
    'expo-secure-store',
  ],
};

export default config;
