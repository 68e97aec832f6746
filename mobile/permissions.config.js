/** What iOS shows when it asks for a permission. Android words its own questions. */
module.exports = {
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
