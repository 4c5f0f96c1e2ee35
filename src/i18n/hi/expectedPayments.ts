import type * as en from '../en/expectedPayments';

export const expectedPayments: typeof en.expectedPayments = {
  heading: 'आने वाले पेमेंट',
  add: 'जोड़ें',
  addLabel: 'आने वाला पेमेंट जोड़ें',
  empty: 'इनवॉइस भेजा है या पेआउट का इंतज़ार है? यहाँ लिख लें, लेट होने पर दिख जाएगा।',
  notCounted: 'पैसा आने तक यह खर्च लायक रकम में नहीं गिना जाता।',
  untitled: 'आने वाला पेमेंट',
  expectedOn: '{{date}} को आना है',
  expectedToday: 'आज आना है',
  late_one: '{{count, number}} दिन लेट',
  late_other: '{{count, number}} दिन लेट',
  arrived: 'आ गया',
  arrivedLabel: 'आ गया: {{title}}, {{amount}}',
  form: {
    title: 'आने वाला पेमेंट',
    date: 'आने की तारीख',
    save: 'आने वाला पेमेंट सेव करें',
    saved: 'आने वाला पेमेंट सेव हो गया',
  },
  remainder: {
    title: 'क्या बाकी रकम अभी आनी है?',
    message: 'यह उम्मीद से {{amount}} कम है।',
    keep: 'हाँ, बाकी का इंतज़ार है',
    settle: 'नहीं, इतना ही आना था',
  },
  deleteName: '{{title}}, {{amount}}',
  deleteMessage: 'यह आने वाले पेमेंट में नहीं दिखेगा। खर्च लायक रकम वही रहेगी।',
};
