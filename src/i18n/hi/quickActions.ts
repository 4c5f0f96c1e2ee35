import type * as en from '../en/quickActions';

export const quickActions: typeof en.quickActions = {
  expense: 'खर्च जोड़ें',
  payment: 'पेमेंट जोड़ें',
};
