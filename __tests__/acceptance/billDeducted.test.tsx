import { openSegment } from '../support/activityActions';
import { renderApp } from '../support/renderApp';
import { expectFigure, expectRow, pickDate, pressControl, typeText } from '../support/userActions';

test('acceptance 2: an unpaid bill due in 5 days comes out of Safe to Spend', async () => {
  await renderApp({
    now: '2026-03-15T12:00:00',
    onboarding: { taxRateBps: 2_000, emergencyGoalMinor: 500_00, emergencyShareBps: 1_000 },
    seed: account => account.savePayment(500_00),
  });
  await openSegment('Bills');

  await pressControl('Add a bill');
  await typeText('Amount', '200');
  await typeText('Name', 'Phone');
  await pickDate('2026-03-20', 'Due date');
  await pressControl('Save bill');

  expectRow('Phone', 'In 5 days', '$200.00');
  await pressControl('Home', 'tab');
  expectFigure('Safe to Spend', '$1,150.00');
});
