export default {
  en: {
    problems: {
      below_minimum: 'The smallest settlement is {{limit}}',
      insufficient_funds: 'That is more than your available balance of {{limit}}',
      iban_country: 'An IBAN starts with the two letters of its bank’s country, such as SA',
      iban_length:
        'An IBAN that starts with {{country}} has {{expected}} characters, not {{typed}}',
      iban_check: 'This IBAN has a mistake. Check each character',
      settlement_reference: 'A paid settlement needs the transfer’s reference',
      settlement_note: 'A rejected settlement needs a note that tells the provider why',
      amount_zero: 'The amount cannot be zero',
      fee_sign: 'A fee is a negative amount. Use an adjustment to give money back',
    },
    transactionTypes: {
      earning: 'Earning',
      settlement: 'Settlement',
      settlementReturned: 'Settlement returned',
      refund: 'Refund to parent',
      adjustment: 'Adjustment',
      fee: 'Fee',
    },
  },
  ar: {
    problems: {
      below_minimum: 'أقل مبلغ للتسوية هو {{limit}}',
      insufficient_funds: 'المبلغ أكبر من رصيدك المتاح البالغ {{limit}}',
      iban_country: 'يبدأ رقم الآيبان بحرفَي دولة البنك، مثل SA',
      iban_length: 'عدد خانات الآيبان الذي يبدأ بـ {{country}} هو {{expected}} وليس {{typed}}',
      iban_check: 'في رقم الآيبان خطأ. راجع كل خانة',
      settlement_reference: 'أدخل مرجع التحويل للتسوية المدفوعة',
      settlement_note: 'اكتب ملاحظة توضّح لمقدّم الرعاية سبب الرفض',
      amount_zero: 'لا يمكن أن يكون المبلغ صفرًا',
      fee_sign: 'الرسوم مبلغ سالب. استخدم التعديل لإعادة مبلغ',
    },
    transactionTypes: {
      earning: 'أرباح',
      settlement: 'تسوية',
      settlementReturned: 'تسوية مُعادة',
      refund: 'استرداد لولي الأمر',
      adjustment: 'تعديل رصيد',
      fee: 'رسوم',
    },
  },
};
