import type * as en from '../en/reportBreakdowns';

export const reportFigures: typeof en.reportFigures = {
  unreservedBalance: {
    title: 'आज आपका पैसा',
    description: 'आपका बैलेंस, टैक्स और इमरजेंसी के लिए रखी रकम घटाकर।',
  },
  forecastBalance: {
    title: 'उस दिन बचेगा',
    description: 'आज आपका पैसा, उस दिन तक के बिल और रोज़मर्रा का खर्च घटाकर।',
  },
  forecastWithExpected: {
    title: 'पेमेंट आने पर बचेगा',
    description: 'आने वाले पेमेंट समय पर आ जाएँ, तो उस दिन जो बचेगा।',
  },
  forecastBills: { title: 'तब तक के बिल', description: 'बिना भरे बिल, बकाया समेत।' },
  forecastPayments: {
    title: 'तब तक आना है',
    description: 'आने वाले पेमेंट जो लेट नहीं हैं, टैक्स और बचत घटाकर।',
  },
  dailyVariableSpending: {
    title: 'एक दिन का रोज़मर्रा खर्च',
    description: 'बिलों के बिना आपका हाल का खर्च। बिल अपनी ड्यू डेट पर गिने जाते हैं।',
  },
  variableSpending: {
    title: 'रोज़मर्रा का खर्च',
    description: 'बिलों के बिना हाल का रोज़ का औसत, कल से आगे के दिनों पर लगाकर।',
  },
  minimumIncome: {
    title: 'सबसे कमज़ोर दौर',
    description: 'पिछले एक साल में इतने लंबे दौर की सबसे कम कमाई।',
  },
  maximumIncome: {
    title: 'सबसे अच्छा दौर',
    description: 'पिछले एक साल में इतने लंबे दौर की सबसे ज़्यादा कमाई।',
  },
  periodTakeHome: { title: 'इन-हैंड', description: 'आपके पेमेंट, टैक्स और इमरजेंसी के लिए रखी रकम घटाकर।' },
  meanTakeHome: {
    title: 'औसत इन-हैंड',
    description: '12 पूरे महीनों तक का आपका इन-हैंड। तय सैलरी इससे ज़्यादा कभी नहीं होती।',
  },
  salaryBuffer: {
    title: 'बफ़र',
    description: 'कम कमाई वाले महीने में टैक्स या बचत को छुए बिना आप जो इस्तेमाल कर सकते हैं।',
  },
  sustainableSalary: {
    title: 'तय सैलरी',
    description: 'आपका बफ़र और सबसे कमज़ोर दौर का इन-हैंड, उस दौर के महीनों में बाँटकर।',
  },
  requiredBuffer: {
    title: 'ज़रूरी बफ़र',
    description: 'जिस दौर में आपका इन-हैंड औसत से सबसे ज़्यादा पीछे रहा, उसमें वह कितना पीछे रहा।',
  },
  averageSpending: { title: 'आम महीना', description: 'इससे पहले के छह पूरे महीनों तक इस कैटेगरी का औसत।' },
  spendingVariance: {
    title: 'आम खर्च में से बचा',
    description: 'इस कैटेगरी का आम महीना, आपका खर्च घटाकर। ज़ीरो से कम है, तो खर्च ज़्यादा हुआ।',
  },
  periodIncome: { title: 'कमाई', description: 'आपके पेमेंट, महीने के हिसाब से।' },
  periodSpending: { title: 'खर्च', description: 'आपके खर्च, महीने के हिसाब से।' },
  periodTaxReserved: {
    title: 'टैक्स के लिए रखा',
    description: 'इस टैक्स ईयर के पेमेंट से अलग रखी रकम, महीने के हिसाब से।',
  },
  periodTaxPaid: {
    title: 'टैक्स भरा',
    description: 'इस टैक्स ईयर में भरा गया टैक्स, चाहे वह किसी भी साल का हो।',
  },
};

export const reportTerms: typeof en.reportTerms = {
  unreservedBalance: 'आज आपका पैसा',
  variableSpending: 'रोज़मर्रा का खर्च',
  billExpenses: 'बिलों पर खर्च',
  forecastPayments: 'आने वाले पेमेंट',
  periodTakeHome: 'इन-हैंड',
  meanTakeHome: 'औसत इन-हैंड',
  salaryBuffer: 'बफ़र',
  bufferFloor: 'बफ़र ज़ीरो से नीचे नहीं जाता',
  deficitMonths: 'उस दौर के महीने',
  averageSpending: 'आम महीना',
};
