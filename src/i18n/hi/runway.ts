import type * as en from '../en/runway';

export const runway: typeof en.runway = {
  heroLabel: 'अगर और पैसा न आए',
  dayCount: '{{dayCount, number}}',
  dayUnit_one: 'दिन',
  dayUnit_other: 'दिन',
  lastsUntil: 'कब तक चलेगा',
  monthlyBurn: 'महीने का खर्च',
  dailyBurn: 'हर दिन',
  notes: { noSpending: 'अभी कोई खर्च नहीं जोड़ा', noRecentSpending: 'पिछले 30 दिनों में कोई खर्च नहीं' },
  earlyEstimate_one:
    '{{count, number}} दिन के खर्च से लगाया शुरुआती अनुमान। अब तक की रफ़्तार पर, {{pace}}।',
  earlyEstimate_other:
    '{{count, number}} दिनों के खर्च से लगाया शुरुआती अनुमान। अब तक की रफ़्तार पर, {{pace}}।',
  empty: {
    title: 'देखें पैसा कब तक चलेगा',
    message: 'अपने खर्च जोड़ें, फिर आपका रनवे और हर महीने का कैश फ़्लो यहाँ दिखेगा।',
    action: 'खर्च जोड़ें',
  },
  range: {
    months: { label: 'कैश फ़्लो के महीने', short: '{{length}} माह' },
    days: { label: 'आगे के दिन', short: '{{length}} दिन' },
    locked: '{{range}}, प्रीमियम के साथ',
  },
  magnitudeSuffixes: {
    thousand: ' हज़ार',
    lakh: ' लाख',
    million: ' मिलियन',
    crore: ' करोड़',
    billion: ' अरब',
  },
  cashFlow: {
    title: 'कैश फ़्लो',
    chart: 'हर महीने आए और गए पैसे का चार्ट',
    income: '{{month}} में आया',
    spending: 'गया',
    leftOver: 'बचा',
  },
  forecast: {
    title: 'आगे का हाल',
    chart: 'हर दिन बचने वाले पैसे का चार्ट',
    baseline: '{{date}} को बचेगा',
    withExpected: 'आने वाले पेमेंट के साथ',
    basis: 'इसमें हर दिन {{amount}} का रोज़मर्रा खर्च गिना गया है।',
    basisWithBills:
      'इसमें हर दिन {{amount}} का रोज़मर्रा खर्च और आपके बिल गिने गए हैं। बिल अपनी ड्यू डेट पर बिंदु से दिखते हैं।',
    outcomes: {
      constant: 'आपके पास {{amount}} बने रहेंगे, अभी गिनने के लिए और कोई बिल या खर्च नहीं है।',
      minimum: '{{date}} को सबसे कम, {{amount}} बचेंगे।',
      negativeToday: 'आने वाले बिलों से पहले ही, आज आपके पास {{amount}} कम हैं।',
      negative: 'पैसा {{date}} को खत्म हो जाएगा।',
      negativeUnlessPaid: 'आने वाले पेमेंट नहीं आए, तो पैसा {{date}} को खत्म हो जाएगा।',
      negativeLaterIfPaid: 'पैसा {{date}} को खत्म होगा, या आने वाले पेमेंट आ गए तो {{expectedDate}} को।',
    },
  },
  projections: {
    income: 'अगले {{dayCount}} दिन की कमाई',
    minimum: 'सबसे कमज़ोर {{dayCount}} दिन',
    maximum: 'सबसे अच्छे {{dayCount}} दिन',
    missingDays_one:
      'आपका सबसे कमज़ोर और सबसे अच्छा दौर {{count, number}} और दिन की हिस्ट्री के बाद दिखेगा।',
    missingDays_other:
      'आपका सबसे कमज़ोर और सबसे अच्छा दौर {{count, number}} और दिनों की हिस्ट्री के बाद दिखेगा।',
  },
  salary: {
    caption: 'बिलों समेत, आप हर महीने खुद को इतना दे सकते हैं। नीचे की लाइन यही है।',
    chart: 'हर महीने के इन-हैंड और तय सैलरी का चार्ट',
    takeHome: 'इन-हैंड, {{month}}',
    mean: 'औसत',
    buffer: 'बफ़र',
    limitMonth: '{{start}} की कम कमाई से यह कम है। {{buffer}} का बफ़र हो, तो यह आपके औसत तक पहुँच जाएगी।',
    limitRange:
      '{{start}} से {{end}} तक की कम कमाई से यह कम है। {{buffer}} का बफ़र हो, तो यह आपके औसत तक पहुँच जाएगी।',
    unlimited: 'आपका बफ़र सबसे कमज़ोर दौर के लिए काफ़ी है, इसलिए यह आपका पूरा औसत है।',
    noIncome: 'इन महीनों में खुद को सैलरी देने के लिए कोई इन-हैंड कमाई नहीं है।',
    missingMonths_one:
      'आपकी तय सैलरी निकालने के लिए {{count, number}} पूरा महीना और चाहिए। एंट्री जोड़ते रहें, यह {{date}} को दिखेगी।',
    missingMonths_other:
      'आपकी तय सैलरी निकालने के लिए {{count, number}} पूरे महीने और चाहिए। एंट्री जोड़ते रहें, यह {{date}} को दिखेगी।',
  },
  trends: { chart: 'हर महीने की कमाई और खर्च का चार्ट' },
  categories: {
    title: '{{month}} का खर्च',
    currentTitle: '{{month}} में अब तक का खर्च',
    caption: 'निशान आपका आम महीना दिखाते हैं। दूसरा महीना ऊपर के चार्ट में चुनें।',
    noAverage: 'एक पूरे महीने के खर्च के बाद हर कैटेगरी की तुलना आपके आम खर्च से होगी।',
    empty: 'इस महीने कोई खर्च नहीं।',
    average: 'आमतौर पर {{average}}',
    aboveAverage: 'आम खर्च {{average}} से {{excess}} ज़्यादा',
    expand: 'सभी कैटेगरी दिखाएँ',
    collapse: 'कम दिखाएँ',
  },
  lockedTitle: 'प्रीमियम में और भी',
  features: {
    projections: {
      title: 'कमाई का अनुमान',
      description: 'अगले 60 और 90 दिन, सबसे कमज़ोर और अच्छे दौर के साथ',
    },
    sustainableSalary: { title: 'तय सैलरी', description: 'हर महीने खुद को कितना दे सकते हैं' },
    trends: { title: 'ट्रेंड', description: 'हर कैटेगरी की आम महीने से तुलना' },
    taxSummary: { title: 'टैक्स ईयर समरी', description: 'साल भर की कमाई, खर्च और टैक्स' },
  },
};
