export default {
  en: {
    reasons: {
      fully_booked: 'Already booked at that time',
      not_working: 'Not working at that time',
      too_far: 'Too far away',
      age_group: 'Outside the ages I care for',
      short_notice: 'Too short notice',
      illness: 'Illness',
      emergency: 'An emergency came up',
      closed: 'Closed unexpectedly',
      parent_asked: 'The parent asked to cancel',
      no_show: 'The family did not come',
      account_closed: 'The provider has left the platform',
    },
  },
  ar: {
    reasons: {
      fully_booked: 'لديّ حجز آخر في هذا الوقت',
      not_working: 'لا أعمل في هذا الوقت',
      too_far: 'المكان بعيد',
      age_group: 'خارج الأعمار التي أرعاها',
      short_notice: 'الوقت المتبقي غير كافٍ',
      illness: 'ظرف صحي',
      emergency: 'ظرف طارئ',
      closed: 'إغلاق غير متوقع',
      parent_asked: 'طلب وليّ الأمر الإلغاء',
      no_show: 'لم تحضر الأسرة',
      account_closed: 'غادر مقدّم الرعاية المنصة',
    },
  },
};
