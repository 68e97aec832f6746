export default {
  en: {
    errors: {
      file_type: 'This kind of file is not supported. Use a photo, a PDF or an MP4 video',
      file_too_large: 'This file is larger than {{limit}} MB',
      image_damaged: 'This photo is damaged or incomplete',
      video_damaged: 'This video is damaged or incomplete',
      video_too_long: 'A video can be up to {{limit}} seconds long',
    },
  },
  ar: {
    errors: {
      file_type: 'نوع الملف غير مدعوم. استخدم صورة أو ملف PDF أو فيديو MP4',
      file_too_large: 'حجم الملف أكبر من {{limit}} ميغابايت',
      image_damaged: 'الصورة تالفة أو غير مكتملة',
      video_damaged: 'الفيديو تالف أو غير مكتمل',
      video_too_long: 'الحد الأقصى لمدة الفيديو {{limit}} ثانية',
    },
  },
};
