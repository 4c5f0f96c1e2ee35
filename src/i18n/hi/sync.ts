import type * as en from '../en/sync';

export const sync: typeof en.sync = {
  title: 'सिंक',
  syncNow: 'अभी सिंक करें',
  signInAgain: 'फिर साइन इन करें',
  deleteHere: 'यहाँ से भी डिलीट करें',
  details: 'जानकारी',
  lastSynced: 'पिछला सिंक',
  waitingChanges: 'सिंक होना बाकी',
  noChanges: 'कुछ नहीं',
  changes_one: '{{count, number}} बदलाव',
  changes_other: '{{count, number}} बदलाव',
  footnote: 'सब कुछ पहले इस फ़ोन पर सेव होता है, इसलिए Tideover बिना इंटरनेट भी चलता है।',
  elapsed: {
    never: 'अभी तक नहीं',
    justNow: 'अभी-अभी',
    minutes_one: '{{count, number}} मिनट पहले',
    minutes_other: '{{count, number}} मिनट पहले',
    hours_one: '{{count, number}} घंटा पहले',
    hours_other: '{{count, number}} घंटे पहले',
    days_one: '{{count, number}} दिन पहले',
    days_other: '{{count, number}} दिन पहले',
  },
  summary: {
    synced: '{{when}} सिंक हुआ',
    waiting_one: '{{count, number}} बदलाव बाकी',
    waiting_other: '{{count, number}} बदलाव बाकी',
    syncing: 'सिंक हो रहा है',
    offline: 'ऑफ़लाइन',
    paused: 'सिंक रुका है',
  },
  titles: {
    synced: 'सब सिंक हो गया',
    waiting: 'सिंक हो रहा है',
    offline: 'ऑफ़लाइन',
    paused: 'सिंक रुका है',
    accountMissing: 'अकाउंट नहीं मिला',
  },
  messages: {
    synced: 'आपके रिकॉर्ड आपके अकाउंट में हैं। उन्हें देखने के लिए किसी भी फ़ोन पर साइन इन करें।',
    waiting: 'आपके नए बदलाव यहाँ सेव हैं और आपके अकाउंट में भेजे जा रहे हैं।',
    offline: 'Tideover अभी आपके अकाउंट तक नहीं पहुँच पा रहा। इस्तेमाल करते रहें, सिंक अपने आप फिर शुरू होगा।',
    refused:
      'सर्वर ने एक रिक्वेस्ट मना कर दी। आपके बदलाव इस फ़ोन पर सुरक्षित हैं। फिर कोशिश करने से बात न बने, तो Tideover अपडेट करें।',
    sessionExpired:
      'आपके साइन इन का समय खत्म हो गया। आपके बदलाव इस फ़ोन पर सुरक्षित हैं और फिर साइन इन करने पर सिंक होंगे।',
    storageFull: 'इस फ़ोन का स्टोरेज भर गया है। जगह खाली करके फिर कोशिश करें।',
    accountMissing:
      'यह अकाउंट अब सर्वर पर नहीं है। शायद इसे किसी दूसरे फ़ोन से डिलीट किया गया। आपके रिकॉर्ड अब भी यहाँ हैं और आप उन्हें एक्सपोर्ट कर सकते हैं। अगर आपने इसे डिलीट नहीं किया, तो फिर साइन इन करें।',
  },
  unreadable: {
    title_one: '{{count, number}} रिकॉर्ड पढ़ा नहीं जा सका',
    title_other: '{{count, number}} रिकॉर्ड पढ़े नहीं जा सके',
    message:
      'आपके आँकड़ों में कुछ छूटा हो सकता है। Tideover हर दिन सही कॉपी ढूँढता है। ऐप अपडेट करें और पक्का करने के लिए बैलेंस मिलाएँ।',
    dismiss: 'यह सूचना छिपाएँ',
  },
  notice: {
    offline_one: 'ऑफ़लाइन। {{count, number}} बदलाव यहाँ सेव है और बाद में सिंक होगा।',
    offline_other: 'ऑफ़लाइन। {{count, number}} बदलाव यहाँ सेव हैं और बाद में सिंक होंगे।',
    paused: 'सिंक रुका है। आपके रिकॉर्ड इस फ़ोन पर सुरक्षित हैं।',
  },
};
