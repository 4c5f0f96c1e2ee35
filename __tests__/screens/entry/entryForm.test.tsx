import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, renderApp } from '../../support/renderApp';
import {
  expectFigure,
  logEntry,
  openEntryForm,
  pickDate,
  pressControl,
  typeText,
} from '../../support/userActions';

const RESERVING = { taxRateBps: 2_000, emergencyGoalMinor: 500_00 };

test('a payment shows how it divides and Safe to Spend after saving', async () => {
  await renderApp({ onboarding: RESERVING });
  await openEntryForm('payment');

  await typeText('Amount', '140');

  expectFigure('Yours', '$98.00');
  expectFigure('Tax 20%', '$28.00');
  expectFigure('Emergency 10%', '$14.00');
  expectFigure('Safe to Spend after this', '$1,098.00');
});

test('a payment marked "no tax" reserves none', async () => {
  await renderApp({ onboarding: RESERVING });
  await openEntryForm('payment');
  await typeText('Amount', '100');
  await pressControl('No tax on this one', 'switch');

  await pressControl('Save payment');

  expectFigure('Tax held', '$0.00');
});

test('a double tap on Save stores one entry', async () => {
  const { listServerRecords } = await renderApp();
  await openEntryForm();
  await typeText('Amount', '12');
  const saveButton = screen.getByRole('button', { name: 'Save expense' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushAsyncWork();

  expect(listServerRecords('entries')).toHaveLength(1);
});

test('"Save and add another" stores equal amounts as two entries', async () => {
  const { listServerRecords } = await renderApp();
  await openEntryForm();
  await typeText('Amount', '12');
  await pressControl('Save and add another');
  await typeText('Amount', '12');

  await pressControl('Save expense');

  expect(listServerRecords('entries')).toHaveLength(2);
});

test('the form remembers the last stream', async () => {
  await renderApp({
    seed: account => ['Studio', 'Tutoring'].forEach(id => account.saveStream(id)),
  });
  await openEntryForm('payment');
  await typeText('Amount', '50');
  await pressControl('Tutoring', 'radio');
  await pressControl('Save payment');

  await openEntryForm('payment');

  expect(screen.getByRole('radio', { name: 'Tutoring' })).toBeChecked();
});

test('more than 24 hours says to type the amount', async () => {
  await renderApp({ seed: account => account.saveStream('Tutoring', { hourlyRateMinor: 40_00 }) });
  await openEntryForm('payment');
  await pressControl('Tutoring', 'radio');

  await typeText('Hours', '30');
  await pressControl('Save payment');

  expect(screen.getByText(/For a longer job, type the amount/)).toBeOnTheScreen();
});

test('an edit changes the entry in place', async () => {
  await renderApp({ seed: account => account.saveExpense(40_00) });
  await pressControl('Uncategorised');
  await typeText('Amount', '55');

  await pressControl('Save expense');

  expectFigure('Safe to Spend', '$945.00');
});

test('leaving with typed input asks first and keeps it', async () => {
  await renderApp();
  await openEntryForm();
  await typeText('Amount', '12');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('an entry that was already in the balance leaves the balance alone', async () => {
  const { listServerRecords } = await renderApp({ onboarding: { today: '2026-03-10' } });
  await openEntryForm();
  await typeText('Amount', '40');
  await pickDate('2026-03-09');
  await pressControl('Save expense');

  await pressControl('Yes, leave my balance');

  expectFigure('Safe to Spend', '$1,000.00');
  expect(listServerRecords('entries')).toHaveLength(1);
});

test('saving an entry that the free plan hides says so', async () => {
  await renderApp();
  await openEntryForm();
  await typeText('Amount', '40');
  await pickDate('2025-11-01');

  await pressControl('Save expense');

  expect(screen.getByText(/older than 90 days, so it is hidden/)).toBeOnTheScreen();
});

test('a full disk shows a message and keeps the form', async () => {
  const { accountStorages, uid } = await renderApp();
  accountStorages.get(uid).failAfterWrites(0);

  await logEntry('expense', '12');
  expect(screen.getByText('That was not saved')).toBeOnTheScreen();
  await pressControl('OK');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});
