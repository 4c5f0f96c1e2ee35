import {
  cancelDialog,
  closeScreen,
  deleteRemoteRecord,
  fillField,
  openTab,
  pickDate,
  selectOption,
  tapControl,
  waitForText,
} from '../steps';
import { suspendSlicedTask } from '../suspendSlicedTask';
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
    'entries-reserves': [
      fillField('activity.search', ''),
      tapControl('activity.filter.title'),
      selectOption('activity.filter.types.nonEntry'),
      waitForText('reserves.release.titles.emergency'),
    ],
    streams: [selectOption('activity.segments.streams')],
    'expected-payment-form': [tapControl('expectedPayments.addLabel')],
    'expected-payment-edit': [closeScreen, tapControl(/Invoice 42|A long note/)],
    'expected-payment-delete-dialog': [tapControl('common.delete')],
    'stream-form-error': [
      cancelDialog,
      closeScreen,
      tapControl('activity.add.streams'),
      tapControl('streams.form.save'),
    ],
    'stream-detail': [closeScreen, tapControl(/^Print shop/)],
    'stream-archive-dialog': [tapControl('streams.archive.action')],
    'entry-swiped': [cancelDialog, swipeRowLeft, waitForText('common.delete')],
    'stream-form-edit': [tapControl('streams.form.editTitle')],
  },
};

const tapFirstCheckbox: Step = ({ page }) => page.getByRole('checkbox').first().click();

const bills: SceneSequence = {
  name: 'bills and invoices',
  accounts: ['premium', 'extreme'],
  scenes: {
    bills: [openTab('Activity'), selectOption('activity.segments.bills')],
    'bill-form': [tapControl(/^Rent/)],
    'bill-delete-dialog': [tapControl('common.delete')],
    'bill-payment': [cancelDialog, closeScreen, tapFirstCheckbox],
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

const firstRecords: SceneSequence = {
  name: 'first bill and stream',
  accounts: ['empty'],
  scenes: {
    'bill-form-error': [
      openTab('Activity'),
      selectOption('activity.segments.bills'),
      tapControl('bills.add'),
      selectOption('bills.form.repeats.monthly'),
      ...pickDate('2027-03-20'),
      tapControl('bills.form.save'),
    ],
    'bill-payment-overdue': [
      fillField('common.amount', '45'),
      fillField('bills.form.name', 'Phone'),
      selectOption('bills.form.repeats.none'),
      tapControl('bills.form.save'),
      tapFirstCheckbox,
    ],
    'bill-payment-no-expenses': [selectOption('bills.payment.methods.link')],
    'bills-nothing-due': [
      selectOption('bills.payment.methods.log'),
      tapControl('bills.payment.save'),
      waitForText('bills.nothingDue'),
    ],
    'entry-pays-bill': [selectOption('activity.segments.entries'), tapControl(/^Phone/)],
    'stream-form-rate-errors': [
      closeScreen,
      selectOption('activity.segments.streams'),
      tapControl('streams.add'),
      fillField('streams.form.name', 'Tutoring'),
      fillField('streams.form.hourlyRate', '12,5,0'),
      fillField('streams.form.taxRate', '75'),
      tapControl('streams.form.save'),
    ],
    'streams-never-paid': [
      fillField('streams.form.hourlyRate', '40'),
      fillField('streams.form.taxRate', '15'),
      tapControl('streams.form.save'),
      waitForText('expectedPayments.empty'),
    ],
    'stream-detail-never-paid': [tapControl(/^Tutoring/)],
    'stream-delete-dialog': [tapControl('streams.delete.action')],
    'stream-detail-hidden-payments': [
      cancelDialog,
      tapControl('streams.detail.logPayment'),
      fillField('entry.hours', '3'),
      ...pickDate('2026-10-01'),
      tapControl('entry.save.payment'),
      tapControl('entry.alreadyInBalance.no'),
      waitForText('streams.detail.hiddenPayments'),
    ],
  },
};

const interruptions: SceneSequence = {
  name: 'remote deletion and slow search',
  accounts: ['premium'],
  scenes: {
    'restore-dialog': [
      openTab('Activity'),
      fillField('activity.search', 'Cat food'),
      tapControl(/^Cat food/),
      waitForText('entry.safeToSpendAfter'),
      deleteRemoteRecord('entries', 'cat-food'),
      tapControl('entry.save.expense'),
      waitForText('common.restoreDialog.title'),
    ],
    'entries-searching': [
      cancelDialog,
      closeScreen,
      suspendSlicedTask(fillField('activity.search', 'cover')),
      waitForText('activity.searching'),
    ],
  },
};

export const ACTIVITY_SEQUENCES = [entriesAndStreams, bills, firstRecords, interruptions];
