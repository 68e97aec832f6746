const permissions = require('./permissions.config');
const colors = require('./src/theme/colors.json');
const { version } = require('./package.json');

module.exports = {
  name: 'Childcare Provider',
  slug: 'childcare-provider',
  scheme: 'childcare',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.childcare.provider', supportsTablet: true },
  // A backup would carry the cached lists to another phone.
  android: {
    package: 'app.childcare.provider',
    allowBackup: false,
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/monochrome.png',
      backgroundColor: colors.navy,
    },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: colors.navy,
  },
  experiments: { reactCompiler: true, baseUrl: '/app' },
  locales: { en: { ios: permissions.en }, ar: { ios: permissions.ar } },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: colors.navy },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissions.en.NSCameraUsageDescription,
        microphonePermission: permissions.en.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: permissions.en.NSPhotoLibraryUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { color: colors.navy, icon: './assets/monochrome.png' }],
    'expo-background-task',
  ],
};
