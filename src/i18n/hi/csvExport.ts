import type * as en from '../en/csvExport';

export const csvExport: typeof en.csvExport = {
  title: 'हिस्ट्री एक्सपोर्ट करें',
  subtitle: 'सब कुछ, स्प्रेडशीट (CSV) में',
  preparing: 'फ़ाइल तैयार हो रही है',
  failure: {
    title: 'एक्सपोर्ट पूरा नहीं हुआ',
    message: 'आपके रिकॉर्ड जैसे थे वैसे ही हैं। फ़ोन का स्टोरेज भर गया हो, तो जगह खाली करके फिर कोशिश करें।',
  },
  yes: 'हाँ',
  columns: {
    date: 'तारीख',
    type: 'टाइप',
    amount: 'रकम',
    currency: 'करेंसी',
    stream: 'सोर्स',
    category: 'कैटेगरी',
    note: 'नोट',
    hours: 'घंटे',
    tax: 'टैक्स रिज़र्व',
    emergency: 'इमरजेंसी फ़ंड',
    alreadyInBalance: 'बैलेंस में पहले से शामिल',
  },
  types: {
    payment: 'पेमेंट',
    expense: 'खर्च',
    openingBalance: 'शुरुआती बैलेंस',
    taxRelease: 'टैक्स भरा',
    emergencyRelease: 'इमरजेंसी फ़ंड से खर्च',
    balanceAdjustment: 'बैलेंस मिलान',
    taxAdjustment: 'टैक्स रिज़र्व एडजस्टमेंट',
    emergencyAdjustment: 'इमरजेंसी फ़ंड एडजस्टमेंट',
  },
};
