import type * as en from '../en/entry';

export const entry: typeof en.entry = {
  type: 'एंट्री का टाइप',
  types: { expense: 'खर्च', payment: 'पेमेंट मिला' },
  uncategorised: 'बिना कैटेगरी',
  defaultCategories: {
    'eating-out': 'बाहर खाना',
    groceries: 'राशन',
    health: 'सेहत',
    housing: 'घर',
    leisure: 'मनोरंजन',
    transport: 'आना-जाना',
    utilities: 'बिजली-पानी',
    work: 'काम',
  },
  category: 'कैटेगरी',
  newCategory: 'नई कैटेगरी',
  stream: 'सोर्स',
  newStream: 'नया सोर्स',
  hours: 'घंटे',
  hourlyAmount: '{{hours}} घं. × {{rate}} = {{amount}}',
  noTax: 'इस पर टैक्स नहीं',
  noTaxHint: 'गिफ़्ट, उधार, या टैक्स पहले ही कट चुका है।',
  allocationTitle: 'पैसा कहाँ जाएगा',
  safeToSpendAfter: 'इसके बाद खर्च लायक रकम',
  smartTaxFallback: 'स्मार्ट टैक्स में इस करेंसी और तारीख का रेट नहीं है, इसलिए आपका रेट लगेगा।',
  hiddenNotice:
    'फ़्री प्लान में 90 दिन से पुरानी एंट्री छिपी रहती हैं। यह सेव होगी और गिनी जाएगी, पर लिस्ट में नहीं दिखेगी।',
  billNotice:
    'इस खर्च से {{name}} का बिल भरा गया है। इसे डिलीट करने या पेमेंट में बदलने पर वह बिल फिर बिना भरा हो जाएगा।',
  save: { expense: 'खर्च सेव करें', payment: 'पेमेंट सेव करें' },
  saveAndAdd: 'सेव करके एक और जोड़ें',
  saved: { expense: '{{amount}} का खर्च सेव हो गया', payment: '{{amount}} का पेमेंट सेव हो गया' },
  savedHidden: 'एंट्री सेव हो गई और गिनी गई। 90 दिन से पुरानी है, इसलिए छिपी है।',
  deleteName: '{{title}}, {{amount}}',
  deleteMessage: {
    expense: '{{date}} का यह खर्च आपके आँकड़ों से हट जाएगा।',
    payment: '{{date}} का यह पेमेंट और इससे अलग रखी रकम आपके आँकड़ों से हट जाएगी।',
    billPayment: '{{date}} का यह खर्च हट जाएगा और इसका बिल फिर बिना भरा हो जाएगा।',
  },
  alreadyInBalance: {
    title: 'बैलेंस में पहले से शामिल है?',
    message:
      'यह उस समय से पहले का हो सकता है जब आपने आखिरी बार बैलेंस बताया था। अगर उसमें यह शामिल था, तो बैलेंस नहीं बदलेगा।',
    previewCaption: 'यह मानकर कि यह आपके बैलेंस में पहले से शामिल नहीं है। सेव करते समय हम पूछेंगे।',
    yes: 'हाँ, बैलेंस वही रखें',
    no: 'नहीं, बैलेंस बदलें',
  },
};
