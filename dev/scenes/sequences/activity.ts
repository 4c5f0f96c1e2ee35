import { closeScreen, fillField, openTab, selectOption, tapControl, waitForText } from '../steps';
import type { SceneSequence, Step } from '../types';

const entriesAndStreams: SceneSequence = {
  name: 'entries and streams',
  accounts: ['premium', 'extreme'],
  scenes: {
    entries: [openTab('Activity')],
    'entries-no-match': [
      fillField('activity.search', 'zzz'),
      waitForText('activity.noMatch.title'),
    ],
    'entries-filter-sheet': [tapControl('activity.filter.title')],
    'entries-filtered': [selectOption(/^Illustration/), fillField('activity.search', 'cover')],
    streams: [selectOption('activity.segments.streams')],
    'expected-payment-form': [tapControl('expectedPayments.addLabel')],
    'stream-form-error': [
      closeScreen,
      tapControl('activity.add.streams'),
      tapControl('streams.form.save'),
    ],
    'stream-detail': [closeScreen, tapControl(/^Print shop/)],
    'stream-archive-dialog': [tapControl('streams.archive.action')],
  },
};

const tapFirstCheckbox: Step = ({ page }) => page.getByRole('checkbox').first().click();

const bills: SceneSequence = {
  name: 'bills',
  accounts: ['premium', 'extreme'],
  scenes: {
    bills: [openTab('Activity'), selectOption('activity.segments.bills')],
    'bill-form': [tapControl(/^Rent/)],
    'bill-payment': [closeScreen, tapFirstCheckbox],
    'bill-payment-link': [selectOption('bills.payment.methods.link')],
    'bill-unmark-dialog': [closeScreen, tapControl(/Rent/, 'checkbox')],
  },
};

export const ACTIVITY_SEQUENCES = [entriesAndStreams, bills];
