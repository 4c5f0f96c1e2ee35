import { existsSync } from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import { popInitialAction, setShortcutItems } from 'react-native-quick-actions';
import { createQuickActions } from '../../../src/platform/device/createQuickActions';

jest.mock('react-native-quick-actions');

async function launchWithAction(type) {
  popInitialAction.mockResolvedValue(type && { type });
  const quickActions = createQuickActions();
  await quickActions.readLaunchAction();
  return quickActions;
}

function subscribeListener(quickActions) {
  const listener = jest.fn();
  return { listener, unsubscribe: quickActions.onAction(listener) };
}

test('the launching action waits for the first listener', async () => {
  const { listener } = subscribeListener(await launchWithAction('payment'));
  expect(listener.mock.calls).toEqual([['payment']]);
});

test('the launching action is not repeated for the next sign-in', async () => {
  const quickActions = await launchWithAction('payment');
  subscribeListener(quickActions).unsubscribe();
  expect(subscribeListener(quickActions).listener).not.toHaveBeenCalled();
});

test.each([null, 'transfer'])('a launch with the action %s reports nothing', async type => {
  expect(subscribeListener(await launchWithAction(type)).listener).not.toHaveBeenCalled();
});

test('an action from the background is reported', async () => {
  const { listener } = subscribeListener(await launchWithAction(null));
  DeviceEventEmitter.emit('quickActionShortcut', { type: 'expense' });
  expect(listener.mock.calls).toEqual([['expense']]);
});

test('only the latest action chosen while signed out is reported', async () => {
  const quickActions = await launchWithAction('payment');
  DeviceEventEmitter.emit('quickActionShortcut', { type: 'expense' });
  expect(subscribeListener(quickActions).listener.mock.calls).toEqual([['expense']]);
});

describe('setTitles', () => {
  beforeEach(() => {
    createQuickActions().setTitles({ expense: 'Add expense', payment: 'Log payment' });
  });

  test('sets an item for each entry type', () => {
    expect(setShortcutItems.mock.lastCall[0]).toMatchObject([
      { type: 'expense', title: 'Add expense' },
      { type: 'payment', title: 'Log payment' },
    ]);
  });

  test('uses icons that both native projects contain', () => {
    const paths = setShortcutItems.mock.lastCall[0].flatMap(({ icon }) => [
      `android/app/src/main/res/drawable/${icon}.xml`,
      `ios/Tideover/Images.xcassets/${icon}.imageset`,
    ]);
    expect(paths.filter(path => existsSync(path))).toHaveLength(4);
  });
});
