// The library's own JavaScript runs, with its validation, over a stand-in for its native module.
const ID = 'bill:rent:2027-02';
const PRESS_EVENT_TYPE = 1;
const DELIVERED_EVENT_TYPE = 3;

function setUpNotifier({ os = 'android', initialNotification = null } = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const native = {
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: jest.fn(async () => initialNotification),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
    cancelAllNotificationsWithIds: jest.fn(async () => undefined),
  };
  NativeModules.NotifeeApiModule = native;
  Platform.OS = os;

  const { createNotifier } = jest.requireActual('../../../src/platform/device/createNotifier');
  return {
    notifier: createNotifier('Lembretes'),
    native,
    emitForegroundEvent: event => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    emitBackgroundEvent: event => registerHeadlessTask.mock.lastCall[1]()(event),
  };
}

function buildEvent(type, deliveryId = 'first') {
  return { type, detail: { notification: { id: ID, data: { deliveryId } } } };
}

function getTomorrow() {
  return new Date(Date.now() + 86_400_000);
}

describe('permission', () => {
  test.each([
    [1, true],
    [0, false],
    [-1, false],
  ])('authorization status %d is %s', async (authorizationStatus, expected) => {
    const { notifier, native } = setUpNotifier();
    native.requestPermission.mockResolvedValue({ authorizationStatus });
    expect(await notifier.requestPermission()).toBe(expected);
  });

  test('a blocked channel is no permission', async () => {
    const { notifier, native } = setUpNotifier();
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await notifier.hasPermission()).toBe(false);
  });
});

describe('schedule', () => {
  test.each(['android', 'ios'])('on %s a future time creates a trigger', async os => {
    const { notifier, native } = setUpNotifier({ os });
    const when = getTomorrow();
    await notifier.schedule(ID, when, 'Rent is due tomorrow');
    expect(native.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: ID, body: 'Rent is due tomorrow' }),
      expect.objectContaining({ timestamp: when.getTime() }),
    );
  });

  test('a past time replaces the trigger and delivers at once', async () => {
    const { notifier, native } = setUpNotifier();
    await notifier.schedule(ID, new Date(Date.now() - 1), 'Rent is due tomorrow');
    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([ID]);
    expect(native.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: ID }));
  });

  test('the notification uses the channel with the localized name', async () => {
    const { notifier, native } = setUpNotifier();
    await notifier.schedule(ID, getTomorrow(), 'Rent');
    const { channelId } = native.createTriggerNotification.mock.lastCall[0].android;
    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: channelId,
      name: 'Lembretes',
    });
  });

  test.each([
    ['android', 'R&amp;D &lt;b&gt;'],
    ['ios', 'R&D <b>'],
  ])('on %s markup in a name stays text', async (os, expected) => {
    const { notifier, native } = setUpNotifier({ os });
    await notifier.schedule(ID, getTomorrow(), 'R&D <b>');
    expect(native.createTriggerNotification.mock.lastCall[0].body).toBe(expected);
  });
});

describe('onPress', () => {
  async function subscribeListener(notifier) {
    await jest.advanceTimersByTimeAsync(0);
    const listener = jest.fn();
    notifier.onPress(listener);
    return listener;
  }

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('%s reports a press', async emit => {
    const context = setUpNotifier();
    const listener = await subscribeListener(context.notifier);
    await context[emit](buildEvent(PRESS_EVENT_TYPE));
    expect(listener.mock.calls).toEqual([[ID]]);
  });

  test('a delivery is not a press', async () => {
    const { notifier, emitForegroundEvent } = setUpNotifier();
    const listener = await subscribeListener(notifier);
    emitForegroundEvent(buildEvent(DELIVERED_EVENT_TYPE));
    expect(listener).not.toHaveBeenCalled();
  });

  test('the launching press is reported once although it also arrives as an event', async () => {
    const event = buildEvent(PRESS_EVENT_TYPE);
    const { notifier, emitForegroundEvent } = setUpNotifier({ initialNotification: event.detail });
    const listener = await subscribeListener(notifier);
    expect(listener).toHaveBeenCalledTimes(1);

    emitForegroundEvent(event);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a later delivery with the same id is reported again', async () => {
    const { notifier, emitForegroundEvent } = setUpNotifier();
    const listener = await subscribeListener(notifier);
    emitForegroundEvent(buildEvent(PRESS_EVENT_TYPE, 'first'));
    emitForegroundEvent(buildEvent(PRESS_EVENT_TYPE, 'second'));
    expect(listener).toHaveBeenCalledTimes(2);
  });
});
