import type * as en from '../en/onboarding';

export const onboarding: typeof en.onboarding = {
  step: '{{stepCount}} में से {{step}}',
  finish: 'पूरा करें',
  skip: 'अभी छोड़ें',
  currency: { title: 'आपकी कमाई किस\nकरेंसी में होती है?', intro: 'Tideover में हर रकम इसी में दिखेगी।' },
  balance: {
    title: 'आज आपके पास\nकितना पैसा है?',
    intro: 'अपने खाते और कैश जोड़ लें। अंदाज़ा भी चलेगा, बाद में सुधार सकते हैं।',
  },
  tax: {
    title: 'कमाई के साथ ही\nटैक्स अलग रखें',
    intro: 'हर पेमेंट का इतना हिस्सा अलग रहेगा, ताकि टैक्स भरते समय झटका न लगे।',
  },
  emergency: {
    title: 'थोड़ा-थोड़ा करके\nबचत बनाएँ',
    intro: 'टारगेट पूरा होने तक हर पेमेंट का एक हिस्सा अलग रखा जाएगा।',
  },
};
