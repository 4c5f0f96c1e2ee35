import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pickDate, pressControl, typeText } from '../support/userActions';

test.each(['07:30', '15:00'])(
  'acceptance 9: a bill due tomorrow is scheduled for 09:00 only once reminders are on, at %s',
  async time => {
    const { notifier } = (await renderApp({ now: `2026-03-15T${time}` })).device;
    await pressControl('Activity', 'tab');
    await pressControl('Bills', 'radio');
    await pressControl('Add a bill');
    await typeText('Name', 'Rent');
    await typeText('Amount', '200');
    await pickDate('2026-03-16', 'Due date');
    await pressControl('Save bill');
    await pressControl('Home', 'tab');
    await pressControl('Settings');

    expect(notifier.calls).toEqual([]);

    await pressControl('Bill reminders', 'switch');

    expect(screen.getByRole('switch', { name: 'Bill reminders' })).toBeChecked();
    expect([...notifier.scheduled.values()]).toEqual([
      { when: new Date('2026-03-15T09:00'), body: 'Rent ($200.00) is due tomorrow.' },
    ]);
  },
);
