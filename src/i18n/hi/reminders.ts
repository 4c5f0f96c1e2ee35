import type * as en from '../en/reminders';

export const reminders: typeof en.reminders = {
  title: 'रिमाइंडर',
  billReminders: { title: 'बिल रिमाइंडर', hint: 'एक दिन पहले, {{time}} पर' },
  eveningRecap: { title: 'शाम की समरी', hint: 'हर दिन, {{time}} पर' },
  denied: 'इस फ़ोन पर नोटिफ़िकेशन की अनुमति दें, फिर कोशिश करें।',
  openSettings: 'सेटिंग खोलें',
  permissionNeeded:
    'आपके अकाउंट में रिमाइंडर चालू हैं, पर इस फ़ोन पर उनकी अनुमति नहीं है। यहाँ पाने के लिए कोई एक चालू करें।',
  notifications: {
    bill: '{{name}} ({{amount}}) कल भरना है।',
    recap: 'आज आपने {{amount}} खर्च किए।',
    emptyRecap: 'आज आपने {{amount}} खर्च किए। कुछ जोड़ना है?',
  },
};
