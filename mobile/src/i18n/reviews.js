export default {
  en: {
    reviews: {
      title: 'Reviews',
      subtitle: 'What parents say after a booking',
      empty: 'No reviews yet. Parents can leave one after each completed booking.',
      total_one: '{{count}} review',
      total_other: '{{count}} reviews',
      outOfFive: '{{rating}} out of 5',
      share: '{{rating}} out of 5: {{reviews}}',
      booking: 'Open booking {{reference}}',
    },
  },
  ar: {
    reviews: {
      title: 'التقييمات',
      subtitle: 'آراء أولياء الأمور بعد الحجز',
      empty: 'لا توجد تقييمات بعد. يمكن لوليّ الأمر تقييمك بعد كل حجز مكتمل.',
      total_zero: 'لا تقييمات',
      total_one: 'تقييم واحد',
      total_two: 'تقييمان',
      total_few: '{{count}} تقييمات',
      total_many: '{{count}} تقييمًا',
      total_other: '{{count}} تقييم',
      outOfFive: '{{rating}} من 5',
      share: '{{rating}} من 5: {{reviews}}',
      booking: 'عرض الحجز {{reference}}',
    },
  },
};
