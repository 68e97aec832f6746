/** What iOS shows when it asks for a permission. Android words its own questions. */
exports.questions = {
  en: {
    NSCameraUsageDescription:
      'Take your profile photo, photos of certificates, and photos and videos for parents.',
    NSMicrophoneUsageDescription: 'Record sound in the video stories that you share with parents.',
    NSPhotoLibraryUsageDescription:
      'Choose your profile photo, certificates, and photos and videos for parents.',
  },
  ar: {
    NSCameraUsageDescription:
      'لالتقاط صورتك الشخصية وصور الشهادات، والصور والفيديو لأولياء الأمور.',
    NSMicrophoneUsageDescription: 'لتسجيل الصوت في قصص الفيديو التي تشاركها مع أولياء الأمور.',
    NSPhotoLibraryUsageDescription:
      'لاختيار صورتك الشخصية وشهاداتك، والصور والفيديو لأولياء الأمور.',
  },
};

/** What libraries declare on Android, in their own manifests or their dependencies', for nothing we use. */
exports.unusedOnAndroid = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  // The system's photo and document pickers need neither.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-secure-store, for a fingerprint lock.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications, for push messages, the install referrer and launchers' badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
