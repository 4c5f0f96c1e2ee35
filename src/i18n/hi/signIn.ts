import type * as en from '../en/signIn';

export const signIn: typeof en.signIn = {
  headline: 'कमाई ऊपर-नीचे।\nहिसाब एकदम पक्का।',
  intro: 'जानें कि बिल, टैक्स और बचत के बाद कितना खर्च कर सकते हैं। बैंक जोड़ने की ज़रूरत नहीं।',
  email: 'ईमेल',
  emailPlaceholder: 'you@example.com',
  requestCode: 'ईमेल पर कोड भेजें',
  sameStep: 'नए हों या पुराने, तरीका एक ही है।',
  codeTitle: 'अपना ईमेल देखें',
  codeSent: 'हमने <email/> पर 6 अंकों का कोड भेजा है। यह 10 मिनट तक चलेगा।',
  code: 'साइन-इन कोड',
  submit: 'साइन इन करें',
  resend: 'नया कोड भेजें',
  resendIn: '{{seconds}} सेकंड में नया कोड भेजें',
  spamHint: 'अभी तक नहीं आया? स्पैम फ़ोल्डर देखें।',
  errors: {
    invalidEmail: 'पता जाँचें। यह you@example.com जैसा होना चाहिए।',
    incompleteCode: 'पूरे 6 अंक लिखें।',
    rateLimited: 'बहुत ज़्यादा कोड माँगे जा चुके हैं। कुछ देर रुककर फिर कोशिश करें।',
    deliveryFailed: 'हम ईमेल नहीं भेज पाए। पता जाँचें और फिर कोशिश करें।',
    wrongCode: 'यह कोड सही नहीं है। सबसे नया ईमेल देखें, या नया कोड भेजें।',
    expiredCode: 'इस कोड का समय खत्म हो गया। नया कोड भेजें।',
    tooManyAttempts: 'कई बार गलत कोड डाला गया। नया कोड भेजें।',
    timeout: 'बहुत देर लग गई। फिर कोशिश करें।',
    unavailable: 'Tideover से कनेक्ट नहीं हो पाया। इंटरनेट जाँचें और फिर कोशिश करें।',
  },
};
