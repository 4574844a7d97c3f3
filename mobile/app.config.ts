import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const BRAND_BLUE = '#0B4F9C';
const APP_ID = 'ar.deltanautico.app';

const PERMISSION_TEXTS = {
  es: {
    NSLocationWhenInUseUsageDescription:
      'Usamos tu posición para mostrarte lo que hay cerca y para que puedas decir dónde estás en una emergencia.',
    NSPhotoLibraryUsageDescription: 'Elegí fotos para tus publicaciones, tu negocio o tu barco.',
    NSCameraUsageDescription: 'Sacá fotos de lo que vendés, de tu negocio, de tu barco y de sus papeles.',
    NSMotionUsageDescription: 'La app no lee tu actividad física ni te pide acceso a ella.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'We use your position to show what is nearby, and so that you can say where you are in an emergency.',
    NSPhotoLibraryUsageDescription: 'Choose photos for your listings, your business or your boat.',
    NSCameraUsageDescription: 'Take photos of what you sell, your business, your boat and its papers.',
    NSMotionUsageDescription: 'The app neither reads your physical activity nor asks for access to it.',
  },
};

const config: ExpoConfig = {
  name: 'Delta Náutico',
  slug: 'delta-nautico',
  scheme: 'deltanautico',
  version: '0.1.0',
  icon: './assets/icon.png',
  // Sideways, a phone's keyboard leaves no room between the header and the save bar. An iPad still turns.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_BLUE },
    // The system's pickers hand over single files, so the app never reads shared storage.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', lang: 'es', themeColor: BRAND_BLUE },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_BLUE }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.es.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. The library links Core Motion, and the App Store refuses an upload that has no text for it.
        motionUsagePermission: PERMISSION_TEXTS.es.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.es.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    // Its backup rules take in nothing but plain preferences, which leaves out the token and every stored file.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  ],
};

/** expo-image-picker opens the camera on Android 9 and older only with this permission. Newer phones never see it. */
const withOldCameraPermission: ConfigPlugin = (base) =>
  withAndroidManifest(base, (project) => {
    for (const { $: permission } of project.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'))
        Object.assign(permission, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    }
    return project;
  });

export default withOldCameraPermission(config);
