import type * as en from '../en/home';

export const home: typeof en.home = {
  greeting: { morning: 'गुड मॉर्निंग', afternoon: 'नमस्ते', evening: 'गुड ईवनिंग' },
  settings: 'सेटिंग',
  safeToSpend: 'खर्च लायक रकम',
  overBy: 'बिल, टैक्स और बचत के बाद {{amount}} कम हैं',
  openingBalance: 'आपका शुरुआती बैलेंस',
  ofBalance: '{{balance}} में से',
  lasts_one: 'करीब <days>{{count, number}} दिन</days> चलेगी',
  lasts_other: 'करीब <days>{{count, number}} दिन</days> चलेगी',
  billsDue: 'बाकी बिल',
  taxHeld: 'टैक्स रिज़र्व',
  emergencyHeld: 'इमरजेंसी',
  emergency: {
    title: 'इमरजेंसी फ़ंड',
    progress: '{{goal}} में से {{held}}',
    monthsToGo_one: 'करीब {{count, number}} महीना बाकी',
    monthsToGo_other: 'करीब {{count, number}} महीने बाकी',
    monthsUnknown: 'बाकी महीने: —',
    funded: 'टारगेट पूरा',
    noGoal: 'कम कमाई वाले महीने के लिए हर पेमेंट से थोड़ा बचाएँ।',
    setGoal: 'टारगेट तय करें',
  },
  latest: 'हाल की एंट्री',
  seeAll: 'सब देखें',
  empty: {
    title: 'अपना पहला पेमेंट जोड़ें',
    message: 'टैक्स और बचत पहले अलग हो जाते हैं, बाकी सब आपका।',
    action: 'पेमेंट जोड़ें',
  },
  quiet: {
    title: 'पिछले 90 दिनों में कुछ नहीं',
    message: 'पुरानी एंट्री अब भी हर आँकड़े में गिनी जाती हैं। उसके बाद जो आया, उसे जोड़ें।',
  },
};
