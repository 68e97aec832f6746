export default {
  en: {
    signIn: {
      headline: 'Your bookings, your day, your earnings',
      pitch:
        'For nannies, babysitters and nurseries. Answer requests in seconds and get paid for your care.',
      contact: 'Phone number or e-mail',
      contactHint: 'We will send you a 6-digit code. New here? The same code creates your account.',
      sendCode: 'Send code',
      codeTitle: 'Enter your code',
      sentTo: 'We sent a 6-digit code to',
      code: 'Sign-in code',
      submit: 'Sign in',
      resend: 'Send a new code',
      resendIn: 'Send a new code in {{time}}',
      resent: 'A new code is on its way',
      changeContact: 'Use another phone or e-mail',
    },
  },
  ar: {
    signIn: {
      headline: 'حجوزاتك ويومك وأرباحك في مكان واحد',
      pitch: 'للمربيات وجليسات الأطفال والحضانات. ردّ على الطلبات في ثوانٍ واستلم أجر رعايتك.',
      contact: 'رقم الهاتف أو البريد الإلكتروني',
      contactHint: 'سنرسل لك رمزًا من 6 أرقام. ليس لديك حساب؟ الرمز نفسه ينشئ حسابك.',
      sendCode: 'إرسال الرمز',
      codeTitle: 'أدخل الرمز',
      sentTo: 'أرسلنا رمزًا من 6 أرقام إلى',
      code: 'رمز الدخول',
      submit: 'تسجيل الدخول',
      resend: 'إرسال رمز جديد',
      resendIn: 'إرسال رمز جديد بعد {{time}}',
      resent: 'أرسلنا رمزًا جديدًا',
      changeContact: 'استخدام هاتف أو بريد آخر',
    },
  },
};
