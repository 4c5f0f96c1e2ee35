import type { ReactElement } from 'react';
import type { PhoneControls } from '../phoneControls';
import { usePolledValue } from './usePolledValue';

const SHOWN_REMINDER_COUNT = 4;

export function DeviceControls({
  device: { network, notifier, quickActions },
}: PhoneControls): ReactElement {
  const reminders = usePolledValue(async () =>
    [...notifier.scheduled].sort(
      ([, first], [, second]) => first.when.getTime() - second.when.getTime(),
    ),
  );
  return (
    <section>
      <h2>Device</h2>
      <div>
        <label>
          <input
            type="checkbox"
            defaultChecked={!network.isOnline()}
            onChange={event => network.setOnline(!event.target.checked)}
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => (notifier.permission = event.target.checked ? 'denied' : 'prompt')}
          />
          Deny notifications
        </label>
      </div>
      <div>
        <button onClick={() => quickActions.chooseAction('expense')}>Quick action: expense</button>
        <button onClick={() => quickActions.chooseAction('payment')}>Quick action: payment</button>
      </div>
      <p>Scheduled reminders: {reminders?.length ?? 0}</p>
      {reminders?.slice(0, SHOWN_REMINDER_COUNT).map(([id, { when, body }]) => (
        <button key={id} onClick={() => notifier.pressNotification(id)}>
          {when.toLocaleString()}: {body}
        </button>
      ))}
    </section>
  );
}
