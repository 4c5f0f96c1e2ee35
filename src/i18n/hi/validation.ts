import type * as en from '../en/validation';

export const validation: typeof en.validation = {
  amount: {
    title: 'रकम जाँचें',
    empty: 'रकम लिखें।',
    aboveHeld: 'इस रिज़र्व में इतना पैसा नहीं है।',
    aboveGoal: 'इससे फ़ंड टारगेट से ऊपर चला जाएगा। कम डालें, या टारगेट बढ़ाएँ।',
    zero: 'रकम ज़ीरो से ज़्यादा होनी चाहिए।',
    negative: 'माइनस का निशान हटा दें।',
    tooLarge: 'रकम 100 करोड़ से कम होनी चाहिए।',
    invalidGrouping: 'कॉमा और डॉट सही जगह नहीं हैं। 1234.50 या 1234,50 की तरह लिखें।',
    tooManyDecimals: 'दशमलव के बाद दो अंक तक ही लिखें।',
    ambiguousSeparator: 'इसके दो मतलब हो सकते हैं। 1.250 की जगह 1250 या 1.25 लिखें।',
    invalidCharacters: 'सिर्फ़ अंक लिखें, और दशमलव के लिए डॉट या कॉमा।',
  },
  hours: {
    empty: 'घंटे लिखें।',
    tooSmall: 'कम से कम 0.25 घंटा लिखें।',
    tooLarge: 'ज़्यादा से ज़्यादा 24 घंटे। लंबे काम के लिए सीधे रकम लिखें।',
    tooManyDecimals: 'दशमलव के बाद दो अंक तक ही लिखें।',
    invalidCharacters: 'घंटे 3.5 जैसे नंबर में लिखें।',
  },
  percent: {
    empty: 'प्रतिशत लिखें।',
    tooManyDecimals: 'दशमलव के बाद दो अंक तक ही लिखें।',
    invalidCharacters: '12.5 जैसा कोई नंबर लिखें।',
    taxRateRange: '0% से 60% तक का रेट चुनें।',
    emergencyShareRange: '1% से 100% तक का हिस्सा चुनें।',
  },
  name: {
    empty: 'नाम लिखें।',
    tooLong: 'नाम 40 अक्षरों तक रखें।',
    archivedDuplicate: 'इस नाम का एक सोर्स आर्काइव में है। उसे वापस लाएँ, या दूसरा नाम चुनें।',
    duplicate: 'यह नाम पहले से मौजूद है।',
  },
  note: { tooLong: 'नोट 200 अक्षरों तक रखें।' },
};
