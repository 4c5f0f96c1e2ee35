import type * as en from '../en/activity';

export const activity: typeof en.activity = {
  segmentsLabel: 'क्या दिखाएँ',
  segments: { entries: 'एंट्री', streams: 'सोर्स', bills: 'बिल' },
  add: { entries: 'नई एंट्री', streams: 'सोर्स जोड़ें', bills: 'बिल जोड़ें' },
  search: 'एंट्री खोजें',
  searching: 'खोज रहे हैं',
  matchCount_one: '{{count, number}} नतीजा',
  matchCount_other: '{{count, number}} नतीजे',
  filter: {
    title: 'एंट्री फ़िल्टर करें',
    remove: '{{name}} फ़िल्टर हटाएँ',
    sections: { type: 'टाइप', stream: 'सोर्स', category: 'कैटेगरी' },
    types: { all: 'सब कुछ', payment: 'पेमेंट', expense: 'खर्च', nonEntry: 'रिज़र्व और मिलान' },
    noStream: 'बिना सोर्स',
  },
  empty: {
    title: 'अभी कोई एंट्री नहीं',
    message: 'आपका जोड़ा हर पेमेंट और खर्च यहाँ दिन के हिसाब से दिखेगा।',
    action: 'एंट्री जोड़ें',
  },
  noMatch: {
    title: 'कुछ नहीं मिला',
    message: 'आप सोर्स, कैटेगरी, नोट या रकम से खोज सकते हैं।',
    action: 'सब दिखाएँ',
  },
  locked: {
    title: 'पुरानी एंट्री छिपी हैं',
    message: 'फ़्री प्लान में पिछले 90 दिन दिखते हैं। पुरानी एंट्री सुरक्षित हैं और आपके आँकड़ों में गिनी जाती हैं।',
    searchMessage: 'फ़्री प्लान में सिर्फ़ पिछले 90 दिनों में खोज होती है।',
    action: 'पूरी हिस्ट्री खोलें',
  },
};
