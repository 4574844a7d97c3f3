import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Delta Náutico',
  slug: 'delta-nautico',
  scheme: 'deltanautico',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ar.deltanautico.app', supportsTablet: true },
  android: { package: 'ar.deltanautico.app' },
  web: { bundler: 'metro', output: 'single', lang: 'es', themeColor: '#0B4F9C' },
};

export default config;
