export default {
  en: {
    home: {
      requests: 'Pending requests',
      today: 'Today’s bookings',
      chats: 'Unread chats',
      balance: 'Wallet balance',
      pending: '{{amount}} pending',
      overdueCount: '{{number}} overdue',
      overdue: 'Overdue',
      late: {
        accepted: 'Should have started',
        active: 'Should have ended',
      },
      agenda: 'Today’s agenda',
      next: 'Next booking',
      nothingToday: 'No bookings today.',
      nothingElse: 'Nothing else today.',
      reviewerNote: 'Note from the platform: {{note}}',
      banner: {
        draft: {
          title: 'Your profile is not approved yet',
          message: 'Complete it and submit it for review to start getting requests.',
          action: 'Complete your profile',
        },
        pending: {
          title: 'Your profile is not approved yet',
          message: 'It is being reviewed. We will notify you of the decision.',
          action: 'View your profile',
        },
        suspended: {
          title: 'Your profile is suspended',
          message: 'You cannot get or accept requests. Bookings you have accepted go ahead.',
          action: 'View your profile',
        },
        paused: {
          title: 'New requests are paused',
          message: 'Families cannot find you until you switch them back on.',
          action: 'Open availability',
        },
      },
      business: 'Your business',
      menu: {
        Earnings: {
          label: 'Earnings',
          detail: 'Charts and transactions',
        },
        Wallet: {
          label: 'Wallet',
          detail: 'Balances and settlements',
        },
        Availability: {
          label: 'Availability',
          detail: 'Weekly hours and days off',
        },
        Services: {
          label: 'Services & Prices',
          detail: 'Hourly rate and add-ons',
        },
        Reviews: {
          label: 'Reviews',
          detail: 'What families say',
        },
        Profile: {
          label: 'Profile',
          detail: 'Bio and qualifications',
        },
        Settings: {
          label: 'Settings',
          detail: 'Language, alerts and account',
        },
      },
    },
  },
  ar: {
    home: {
      requests: 'طلبات بانتظارك',
      today: 'حجوزات اليوم',
      chats: 'محادثات غير مقروءة',
      balance: 'رصيد المحفظة',
      pending: '{{amount}} معلّق',
      overdueCount: 'المتأخر: {{number}}',
      overdue: 'متأخرة',
      late: {
        accepted: 'حان موعد البدء ولم يبدأ',
        active: 'انتهى وقته ولم يكتمل',
      },
      agenda: 'جدول اليوم',
      next: 'الحجز القادم',
      nothingToday: 'لا توجد حجوزات اليوم.',
      nothingElse: 'لا حجوزات أخرى اليوم.',
      reviewerNote: 'ملاحظة من المنصة: {{note}}',
      banner: {
        draft: {
          title: 'ملفك غير معتمد بعد',
          message: 'أكمل ملفك وأرسله للمراجعة لتبدأ باستقبال الطلبات.',
          action: 'أكمل ملفك',
        },
        pending: {
          title: 'ملفك غير معتمد بعد',
          message: 'ملفك قيد المراجعة، وسنُعلمك بالنتيجة.',
          action: 'عرض ملفك',
        },
        suspended: {
          title: 'ملفك موقوف',
          message: 'لا يمكنك استقبال الطلبات أو قبولها. تبقى الحجوزات المقبولة قائمة.',
          action: 'عرض ملفك',
        },
        paused: {
          title: 'الطلبات الجديدة متوقفة مؤقتًا',
          message: 'لن تظهر للأسر حتى تستأنف استقبال الطلبات.',
          action: 'فتح أوقات العمل',
        },
      },
      business: 'إدارة عملك',
      menu: {
        Earnings: {
          label: 'الأرباح',
          detail: 'الرسوم البيانية والمعاملات',
        },
        Wallet: {
          label: 'المحفظة',
          detail: 'الأرصدة والتسويات',
        },
        Availability: {
          label: 'أوقات العمل',
          detail: 'الساعات الأسبوعية والإجازات',
        },
        Services: {
          label: 'الخدمات والأسعار',
          detail: 'سعر الساعة والخدمات الإضافية',
        },
        Reviews: {
          label: 'التقييمات',
          detail: 'آراء الأسر',
        },
        Profile: {
          label: 'الملف الشخصي',
          detail: 'النبذة والمؤهلات',
        },
        Settings: {
          label: 'الإعدادات',
          detail: 'اللغة والتنبيهات والحساب',
        },
      },
    },
  },
};
