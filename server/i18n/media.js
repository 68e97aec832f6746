export default {
  en: {
    errors: {
      file_missing: 'Send one file, in the field named "file"',
      file_type: 'This kind of file is not supported. Use a photo, a PDF or a video',
      file_heic: 'HEIC photos are not supported. Save the photo as JPEG and try again',
      file_damaged: 'This file is damaged or incomplete',
      file_unknown: 'This file was not found. Upload it again',
      file_wrong_kind: 'This kind of file cannot be used here',
    },
  },
  ar: {
    errors: {
      file_missing: 'أرسل ملفًا واحدًا في الحقل «file»',
      file_type: 'نوع الملف غير مدعوم. استخدم صورة أو ملف PDF أو فيديو',
      file_heic: 'صور HEIC غير مدعومة. احفظ الصورة بصيغة JPEG وأعد المحاولة',
      file_damaged: 'الملف تالف أو غير مكتمل',
      file_unknown: 'لم نعثر على الملف. ارفعه من جديد',
      file_wrong_kind: 'لا يمكن استخدام هذا النوع من الملفات هنا',
    },
  },
};
