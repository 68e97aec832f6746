const colors = require('./src/theme/colors.json');
const { version } = require('./package.json');

module.exports = {
  name: 'Childcare Provider',
  slug: 'childcare-provider',
  scheme: 'childcare',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.childcare.provider', supportsTablet: true },
  // A backup would carry the cached lists to another phone.
  android: { package: 'app.childcare.provider', allowBackup: false },
  web: { bundler: 'metro', output: 'single', themeColor: colors.navy },
  experiments: { reactCompiler: true, baseUrl: '/app' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
};
