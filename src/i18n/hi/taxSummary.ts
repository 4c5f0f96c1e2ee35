import type * as en from '../en/taxSummary';

export const taxSummary: typeof en.taxSummary = {
  title: 'टैक्स ईयर समरी',
  currentYear: '{{year}} में अब तक',
  previousYear: 'पिछला टैक्स ईयर',
  nextYear: 'अगला टैक्स ईयर',
  income: 'कमाई',
  spending: 'खर्च',
  leftOver: 'बचा, टैक्स से पहले',
  taxReserved: 'टैक्स के लिए रखा',
  taxPaid: 'टैक्स भरा',
  byStream: 'हर सोर्स की कमाई',
  byCategory: 'हर कैटेगरी का खर्च',
  noStream: 'बिना सोर्स',
  startMonth: {
    title: 'आपका टैक्स ईयर',
    row: 'साल का पहला महीना',
    hint: 'इससे सिर्फ़ यह बदलता है कि समरी में कौन-से महीने साथ गिने जाएँ।',
  },
  empty: {
    title: 'इस टैक्स ईयर में कुछ नहीं',
    message: 'इन महीनों के आपके पेमेंट, खर्च और टैक्स का जोड़ यहाँ दिखेगा।',
  },
  locked: {
    title: 'पूरा टैक्स ईयर एक पेज पर',
    message: 'प्रीमियम हर सोर्स की कमाई, हर कैटेगरी का खर्च, और अलग रखा व भरा हुआ टैक्स जोड़कर दिखाता है।',
  },
};
