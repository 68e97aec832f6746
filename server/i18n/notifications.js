export default {
  en: {
    notices: {
      test: { title: 'Test notification', body: 'Alerts reach this device.' },
      reminder_30_left: {
        title: '30 minutes left to answer',
        body: '{{name}} · {{start, moment}}',
      },
      reminder_10_left: {
        title: '10 minutes left to answer',
        body: '{{name}} · {{start, moment}}',
      },
      reminder_starting: {
        title: 'A booking starts in 30 minutes',
        body: '{{name}} · {{start, moment}}',
      },
      reminder_unfinished: {
        title: 'Complete this booking to get paid',
        body: '{{name}} · {{start, moment}}',
      },
    },
    texts: {
      test: {
        subject: 'Test message',
        body: 'Childcare: this is a test. Requests that you have not seen will reach you here.',
      },
      unseen_requests_single: {
        subject: 'New booking request',
        body: 'Childcare: new request for {{start, moment}}. Answer by {{expiresAt, moment}}: {{link}}',
      },
      unseen_requests: {
        subject: '{{requests}} new booking requests',
        body: 'Childcare: {{requests}} new requests. Answer the first by {{expiresAt, moment}}: {{link}}',
      },
      unseen_cancellations_single: {
        subject: 'A booking was cancelled',
        body: 'Childcare: the booking for {{start, moment}} was cancelled: {{link}}',
      },
      unseen_cancellations: {
        subject: '{{cancelled}} bookings were cancelled',
        body: 'Childcare: {{cancelled}} bookings were cancelled, the first for {{start, moment}}: {{link}}',
      },
      unseen_both: {
        subject: 'New requests and cancellations',
        body: 'Childcare: new requests: {{requests}}. Cancelled bookings: {{cancelled}}. Answer by {{expiresAt, moment}}: {{link}}',
      },
    },
  },
  ar: {
    notices: {
      test: { title: 'إشعار تجريبي', body: 'التنبيهات تصل إلى هذا الجهاز.' },
      reminder_30_left: { title: 'بقيت 30 دقيقة للرد', body: '{{name}} · {{start, moment}}' },
      reminder_10_left: { title: 'بقيت 10 دقائق للرد', body: '{{name}} · {{start, moment}}' },
      reminder_starting: { title: 'يبدأ حجز بعد 30 دقيقة', body: '{{name}} · {{start, moment}}' },
      reminder_unfinished: {
        title: 'أكمل هذا الحجز لتحصل على أجرك',
        body: '{{name}} · {{start, moment}}',
      },
    },
    texts: {
      test: {
        subject: 'رسالة تجريبية',
        body: 'تطبيق الرعاية: هذه رسالة تجريبية. ستصلك هنا الطلبات التي لم تطّلع عليها.',
      },
      unseen_requests_single: {
        subject: 'طلب حجز جديد',
        body: 'تطبيق الرعاية: طلب جديد بموعد {{start, moment}}. آخر موعد للرد {{expiresAt, moment}}: {{link}}',
      },
      unseen_requests: {
        subject: 'طلبات حجز جديدة ({{requests}})',
        body: 'تطبيق الرعاية: لديك طلبات جديدة ({{requests}}). تنتهي مهلة أولها {{expiresAt, moment}}: {{link}}',
      },
      unseen_cancellations_single: {
        subject: 'أُلغي حجز',
        body: 'تطبيق الرعاية: أُلغي حجز {{start, moment}}: {{link}}',
      },
      unseen_cancellations: {
        subject: 'حجوزات ملغاة ({{cancelled}})',
        body: 'تطبيق الرعاية: لديك حجوزات ملغاة ({{cancelled}})، أولها بموعد {{start, moment}}: {{link}}',
      },
      unseen_both: {
        subject: 'طلبات جديدة وحجوزات ملغاة',
        body: 'تطبيق الرعاية: الطلبات الجديدة: {{requests}}. الحجوزات الملغاة: {{cancelled}}. آخر موعد للرد {{expiresAt, moment}}: {{link}}',
      },
    },
  },
};
