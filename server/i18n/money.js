export default {
  en: {
    errors: {
      below_minimum: '$t(problems.below_minimum)',
      insufficient_funds: '$t(problems.insufficient_funds)',
      settlement_open:
        'You already have a settlement in progress. Wait until it is paid or rejected',
      settlement_move: 'This settlement is {{from}}, so it cannot be set to {{to}}',
      balance_too_large: 'This would take the balance past the largest that can be kept',
      iban_unreadable:
        'This IBAN cannot be decrypted. BANK_KEY has changed, or the record was altered',
      month_format: 'Give the month as YYYY-MM, such as 2027-02',
    },
    notices: {
      earning_released: {
        title: '{{amount, money}} is now available',
        body_one: 'The earnings of 1 booking were released to your wallet',
        body_other: 'The earnings of {{count}} bookings were released to your wallet',
      },
      wallet_credited: {
        title: '{{amount, money}} added to your wallet',
        body: 'Open it to see why',
      },
      wallet_debited: {
        title: '{{amount, money}} taken from your wallet',
        body: 'Open it to see why',
      },
      settlement_processing: {
        title: 'Settlement in progress',
        body: '{{amount, money}} is being sent to your bank',
      },
      settlement_paid: {
        title: 'Settlement paid',
        body: '{{amount, money}} was sent to your bank',
      },
      settlement_rejected: {
        title: 'Settlement rejected',
        body: '{{amount, money}} is back in your wallet. Open it to see why',
      },
    },
    texts: {
      bank_account_added: {
        subject: 'A bank account was added',
        body: 'A bank account ending in {{ending}} was added to your Childcare account. If this was not you, remove it in the app and contact support at once.',
      },
    },
    statement: {
      locale: 'en-GB',
      direction: 'ltr',
      title: 'Statement for {{month}}',
      basis:
        'Amounts in {{currency}}, times in {{timeZone}}. The balance is pending plus available.',
      date: 'Date',
      type: 'Type',
      details: 'Parent or reason',
      reference: 'Reference',
      gross: 'Gross',
      fee: 'Platform fee',
      refunded: 'Refunded',
      amount: 'Amount',
      balance: 'Balance',
      currency: 'Currency',
      opening: 'Opening balance',
      closing: 'Closing balance',
    },
  },
  ar: {
    errors: {
      below_minimum: '$t(problems.below_minimum)',
      insufficient_funds: '$t(problems.insufficient_funds)',
      settlement_open: 'لديك طلب تسوية قيد التنفيذ. انتظر حتى يُدفع أو يُرفض',
      settlement_move: 'حالة هذه التسوية {{from}}، فلا يمكن تغييرها إلى {{to}}',
      balance_too_large: 'سيتجاوز الرصيد بهذا المبلغ أكبر قيمة يمكن حفظها',
      iban_unreadable: 'تعذّر فك تشفير الآيبان. تغيّر المفتاح BANK_KEY أو عُدّل السجل',
      month_format: 'اكتب الشهر بالصيغة YYYY-MM، مثل \u20662027-02\u2069',
    },
    notices: {
      earning_released: {
        title: 'أصبح مبلغ {{amount, money}} متاحًا',
        body_zero: 'لا أرباح جديدة في محفظتك',
        body_one: 'أُتيحت أرباح حجز واحد في محفظتك',
        body_two: 'أُتيحت أرباح حجزين في محفظتك',
        body_few: 'أُتيحت أرباح {{count}} حجوزات في محفظتك',
        body_many: 'أُتيحت أرباح {{count}} حجزًا في محفظتك',
        body_other: 'أُتيحت أرباح {{count}} حجز في محفظتك',
      },
      wallet_credited: {
        title: 'أُضيف مبلغ {{amount, money}} إلى محفظتك',
        body: 'افتح المعاملة لمعرفة السبب',
      },
      wallet_debited: {
        title: 'خُصم مبلغ {{amount, money}} من محفظتك',
        body: 'افتح المعاملة لمعرفة السبب',
      },
      settlement_processing: {
        title: 'التسوية قيد المعالجة',
        body: 'يجري تحويل {{amount, money}} إلى حسابك البنكي',
      },
      settlement_paid: { title: 'دُفعت التسوية', body: 'حُوّل {{amount, money}} إلى حسابك البنكي' },
      settlement_rejected: {
        title: 'رُفضت التسوية',
        body: 'عاد مبلغ {{amount, money}} إلى محفظتك. افتح الطلب لمعرفة السبب',
      },
    },
    texts: {
      bank_account_added: {
        subject: 'أُضيف حساب بنكي',
        body: 'أُضيف حساب بنكي ينتهي بـ {{ending}} إلى حسابك في تطبيق الرعاية. إن لم تكن أنت من أضافه فاحذفه من التطبيق وتواصل مع الدعم فورًا.',
      },
    },
    statement: {
      locale: 'ar-u-ca-gregory-nu-latn',
      direction: 'rtl',
      title: 'كشف حساب {{month}}',
      basis: 'المبالغ بعملة {{currency}} والأوقات بتوقيت {{timeZone}}. الرصيد هو المعلّق مع المتاح.',
      date: 'التاريخ',
      type: 'النوع',
      details: 'ولي الأمر أو السبب',
      reference: 'المرجع',
      gross: 'الإجمالي',
      fee: 'رسوم المنصة',
      refunded: 'المسترد',
      amount: 'المبلغ',
      balance: 'الرصيد',
      currency: 'العملة',
      opening: 'الرصيد الافتتاحي',
      closing: 'الرصيد الختامي',
    },
  },
};
