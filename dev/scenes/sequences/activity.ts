import {
  cancelDialog,
  closeScreen,
  fillField,
  openTab,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import type { SceneSequence, Step } from '../types';

const swipeRowLeft: Step = async ({ page }) => {
  const row = page.getByRole('button', { name: /^Print shop/ }).first();
  await row.hover({ position: { x: 240, y: 20 } });
  await page.mouse.down();
  const top = await row.evaluate(element => element.getBoundingClientRect().top);
  await page.mouse.move(90, top + 20, { steps: 8 });
  // A phone cancels the tap when a swipe starts, but a browser still sends a click on release.
  await page.evaluate(() =>
    addEventListener('click', event => event.stopPropagation(), { capture: true, once: true }),
  );
  await page.mouse.up();
};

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
    'entry-swiped': [cancelDialog, swipeRowLeft, waitForText('common.delete')],
  },
};

const tapFirstCheckbox: Step = ({ page }) => page.getByRole('checkbox').first().click();

const bills: SceneSequence = {
  name: 'bills and invoices',
  accounts: ['premium', 'extreme'],
  scenes: {
    bills: [openTab('Activity'), selectOption('activity.segments.bills')],
    'bill-form': [tapControl(/^Rent/)],
    'bill-payment': [closeScreen, tapFirstCheckbox],
    'bill-payment-link': [selectOption('bills.payment.methods.link')],
    'bill-unmark-dialog': [closeScreen, tapControl(/Rent/, 'checkbox')],
    'payment-remainder-dialog': [
      cancelDialog,
      selectOption('activity.segments.streams'),
      tapControl('expectedPayments.arrivedLabel'),
      fillField('common.amount', '100'),
      tapControl('entry.save.payment'),
      waitForText('expectedPayments.remainder.title'),
    ],
  },
};

export const ACTIVITY_SEQUENCES = [entriesAndStreams, bills];
