const { questions, unusedOnAndroid } = require('./permissions.config');
const { fixed: colors } = require('./src/theme/colors.json');
const { version } = require('./package.json');

const NAMES = { en: 'Childcare Provider', ar: 'مقدّم الرعاية' };

const wordsIn = (language) => ({
  ios: { CFBundleDisplayName: NAMES[language], ...questions[language] },
  android: { app_name: NAMES[language] },
});

module.exports = {
  name: NAMES.en,
  slug: 'childcare-provider',
  scheme: 'childcare',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.childcare.provider', supportsTablet: true },
  android: {
    package: 'app.childcare.provider',
    // A backup would carry the cached lists to another phone.
    allowBackup: false,
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: unusedOnAndroid,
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
  locales: { en: wordsIn('en'), ar: wordsIn('ar') },
  plugins: [
    './nativeProjects.config.js',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: colors.navy },
    ],
    [
      'expo-camera',
      {
        cameraPermission: questions.en.NSCameraUsageDescription,
        microphonePermission: questions.en.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: questions.en.NSPhotoLibraryUsageDescription }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { color: colors.navy, icon: './assets/monochrome.png' }],
    'expo-background-task',
  ],
};
