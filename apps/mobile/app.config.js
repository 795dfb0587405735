const { version } = require('./package.json');
const { light, dark } = require('./src/theme/palettes.json');

const APP_ID = process.env.APP_ID ?? 'com.example.savingsrate';
const FACE_ID = {
  en: 'Face ID unlocks the app, so that only you see your finances.',
  fr: 'Face ID déverrouille l’application pour que vos finances restent privées.',
};
// The link page's file chooser offers the camera, and iOS ends an app that lacks these texts.
const captureTexts = (text) => ({ NSCameraUsageDescription: text, NSMicrophoneUsageDescription: text });
const CAPTURE = {
  en: 'The file chooser offers this, but the app only reads statement files. You can decline.',
  fr: 'Le sélecteur de fichiers le propose, mais l’application ne lit que des relevés. Vous pouvez refuser.',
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
      ios: {
        CFBundleDisplayName: 'Taux d’épargne',
        NSFaceIDUsageDescription: FACE_ID.fr,
        ...captureTexts(CAPTURE.fr),
      },
      android: { app_name: 'Taux d’épargne' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...captureTexts(CAPTURE.en) },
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
    // Built with Xcode 27, an app without a scene manifest cannot start.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
