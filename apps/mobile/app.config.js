const { version } = require('./package.json');
const { light, dark } = require('./src/theme/palettes.json');

const APP_ID = process.env.APP_ID ?? 'com.example.savingsrate';
const FACE_ID = {
  en: 'Face ID unlocks the app, so that only you see your finances.',
  fr: 'Face ID déverrouille l’application pour que vos finances restent privées.',
};

module.exports = {
  name: 'Savings Rate',
  slug: 'savings-rate',
  version,
  scheme: 'savingsrate',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    fr: {
      ios: { CFBundleDisplayName: 'Taux d’épargne', NSFaceIDUsageDescription: FACE_ID.fr },
      android: { app_name: 'Taux d’épargne' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-mark.png',
      monochromeImage: './assets/icon-mark.png',
      backgroundColor: light.accent,
    },
    // Libraries ask for these, and the app has no use for them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-local-authentication', { faceIDPermission: FACE_ID.en }],
    ['expo-secure-store', { faceIDPermission: FACE_ID.en }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
};
