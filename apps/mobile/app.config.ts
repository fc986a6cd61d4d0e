import type { ExpoConfig } from 'expo/config';

const APP_ID = 'am.ehealth.patient';

const config: ExpoConfig = {
  name: 'Patient Health',
  slug: 'national-patient-health',
  version: '0.1.0',
  scheme: 'patienthealth',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID, allowBackup: false },
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }], 'expo-secure-store', 'expo-localization'],
};

export default config;
