export default {
  en: {
    calendar: { summary: 'Childcare: {{name}}' },
    errors: {
      expired: 'This request has expired',
      not_approved: 'Your profile must be approved before you can accept requests',
      outside_availability: 'Outside your working hours',
      fully_booked: 'Fully booked at this time',
      too_early: 'A booking can be started from 15 minutes before its start time',
      invalid_transition: 'This booking has changed, so that is no longer possible',
      invalid_transition_requested:
        'This request has not been accepted. It cannot be withdrawn, and expires if it gets no answer',
      starts_too_soon: 'A booking must start more than an hour from now',
      starts_too_late: 'A booking can start at most a year from now',
      unknown_child: 'Choose from your own children',
      unknown_service: 'One of these services is not on offer',
      own_booking: 'You cannot book yourself',
      individual_capacity: 'A nanny or babysitter takes one booking at a time',
      too_many_ranges: 'That date would have more than three time ranges. Edit its hours instead',
      not_completed: 'Only a completed booking can be reviewed',
      already_reviewed: 'This booking already has a review',
    },
    notices: {
      booking_requested: {
        title: 'New request from {{name}}',
        body: '{{start, moment}} · {{total, money}}',
      },
      booking_accepted: { title: '{{name}} accepted your request', body: '{{start, moment}}' },
      booking_rejected: {
        title: '{{name}} declined your request',
        body: '{{start, moment}} · {{reason}}',
      },
      booking_expired: { title: 'Request expired', body: '{{name}} · {{start, moment}}' },
      booking_active: { title: 'Care has started', body: '{{name}} · {{start, moment}}' },
      booking_completed: { title: 'Booking completed', body: '{{name}} · {{start, moment}}' },
      booking_cancelled: {
        title: '{{name}} cancelled a booking',
        body: '{{start, moment}} · {{reason}}',
      },
      review_received: { title: 'New review from {{name}}', body: '{{rating}} out of 5' },
    },
  },
  ar: {
    calendar: { summary: 'رعاية أطفال: {{name}}' },
    errors: {
      expired: 'انتهت مهلة هذا الطلب',
      not_approved: 'يجب اعتماد ملفك قبل قبول الطلبات',
      outside_availability: 'خارج ساعات عملك',
      fully_booked: 'محجوز بالكامل في هذا الوقت',
      too_early: 'يمكن بدء الحجز قبل موعده بـ 15 دقيقة',
      invalid_transition: 'تغيّرت حالة هذا الحجز، فلم يعد ذلك ممكنًا',
      invalid_transition_requested:
        'لم يُقبل هذا الطلب بعد. لا يمكن سحبه، وتنتهي مهلته إن لم يُرد عليه',
      starts_too_soon: 'يجب أن يبدأ الحجز بعد أكثر من ساعة من الآن',
      starts_too_late: 'يجب أن يبدأ الحجز خلال سنة من الآن',
      unknown_child: 'اختر من أطفالك المسجّلين',
      unknown_service: 'إحدى هذه الخدمات غير متاحة',
      own_booking: 'لا يمكنك الحجز لدى نفسك',
      individual_capacity: 'تستقبل المربية أو الجليسة حجزًا واحدًا في الوقت نفسه',
      too_many_ranges: 'ستزيد فترات ذلك اليوم على ثلاث. عدّل ساعاته بدلًا من ذلك',
      not_completed: 'يمكن تقييم الحجز بعد اكتماله فقط',
      already_reviewed: 'سبق تقييم هذا الحجز',
    },
    notices: {
      booking_requested: {
        title: 'طلب جديد من {{name}}',
        body: '{{start, moment}} · {{total, money}}',
      },
      booking_accepted: { title: 'تم قبول طلبك لدى {{name}}', body: '{{start, moment}}' },
      booking_rejected: {
        title: 'تم رفض طلبك لدى {{name}}',
        body: '{{start, moment}} · {{reason}}',
      },
      booking_expired: { title: 'انتهت مهلة الطلب', body: '{{name}} · {{start, moment}}' },
      booking_active: { title: 'بدأت الرعاية', body: '{{name}} · {{start, moment}}' },
      booking_completed: { title: 'اكتمل الحجز', body: '{{name}} · {{start, moment}}' },
      booking_cancelled: {
        title: 'إلغاء حجز من {{name}}',
        body: '{{start, moment}} · {{reason}}',
      },
      review_received: { title: 'تقييم جديد من {{name}}', body: '{{rating}} من 5' },
    },
  },
};
