export default {
  en: {
    errors: {
      not_json: 'The request body is not valid JSON',
      invalid_input: 'Some of the input is not valid',
      unauthenticated: 'Please sign in again',
      forbidden: 'This account cannot do that',
      not_found: 'This was not found. It may have been removed',
      too_large: 'This is too large to send. The limit is {{limit}} kB',
      too_many_connections: 'This account is connected on too many devices. Close one of them',
      too_fast: 'Too many requests. Wait a moment and try again',
      key_reused: 'This Idempotency-Key was already used for a different request',
      too_many_records: 'The limit of {{limit}} has been reached',
      too_many_records_waiting:
        'You have {{limit}} requests waiting. Send more once some are answered',
      unavailable: 'The service cannot be reached right now. Try again in a moment',
      internal: 'Something went wrong on our side. Try again',
    },
  },
  ar: {
    errors: {
      not_json: 'محتوى الطلب ليس بصيغة JSON صحيحة',
      invalid_input: 'بعض المدخلات غير صالحة',
      unauthenticated: 'يرجى تسجيل الدخول من جديد',
      forbidden: 'لا يملك هذا الحساب صلاحية ذلك',
      not_found: 'لم نعثر على هذا العنصر. ربما حُذف',
      too_large: 'الحجم أكبر من الحد المسموح به وهو {{limit}} كيلوبايت',
      too_many_connections: 'هذا الحساب متصل من أجهزة كثيرة. أغلق أحدها',
      too_fast: 'طلبات كثيرة. انتظر قليلًا ثم أعد المحاولة',
      key_reused: 'استُخدم مفتاح Idempotency-Key هذا مع طلب مختلف',
      too_many_records: 'بلغت الحد الأقصى وهو {{limit}}',
      too_many_records_waiting:
        'بلغت طلباتك المنتظرة الحد الأقصى وهو {{limit}}. أرسل المزيد بعد الرد على بعضها',
      unavailable: 'الخدمة غير متاحة الآن. أعد المحاولة بعد قليل',
      internal: 'حدث خطأ من جهتنا. أعد المحاولة',
    },
  },
};
