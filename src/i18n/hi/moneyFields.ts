import type * as en from '../en/moneyFields';

export const moneyFields: typeof en.moneyFields = {
  searchCurrencies: 'करेंसी खोजें',
  noCurrencyTitle: 'कोई करेंसी नहीं मिली',
  noCurrencyMessage: 'उसका नाम या EUR जैसा तीन अक्षर का कोड लिखें।',
  openingBalance: 'शुरुआती बैलेंस',
  overdrawn: 'मेरा बैलेंस माइनस में है',
  overdrawnHint: 'यह रकम मुझे चुकानी है।',
  taxRate: 'टैक्स रेट',
  emergencyGoal: 'इमरजेंसी टारगेट',
  emergencyShare: 'हर पेमेंट का हिस्सा',
  custom: 'अन्य',
  customPercent: '{{label}}, प्रतिशत में',
  example: '{{amount}} के पेमेंट में से',
  allocation: { spendable: 'आपका', tax: 'टैक्स {{rate}}', emergency: 'इमरजेंसी {{rate}}' },
};
