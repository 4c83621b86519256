import { loadIdleAdapters } from '@test/android/androidDevice';
import { buildStatusNotification, NOTIFICATION_LABELS } from '@test/builders';

describe('showStatus', () => {
  it('starts the service with the status', async () => {
    const { phone, device } = await loadIdleAdapters();

    await device.notifier.showStatus(buildStatusNotification());

    expect(phone.background.shownNotification).toEqual({
      channelId: 'status',
      channelName: 'Running schedules',
      isUrgent: false,
      title: '1 schedule running',
      body: 'Lunch until 12:07',
      tapValue: 'lunch',
      actions: [{ id: 'stop', label: 'Stop' }],
    });
  });

  it('shows a ringing alarm in an urgent channel', async () => {
    const { phone, device } = await loadIdleAdapters();

    await device.notifier.showStatus(buildStatusNotification({ isAlarmRinging: true }));

    expect(phone.background.shownNotification).toMatchObject({
      channelId: 'ringingAlarm',
      channelName: 'Alarms',
      isUrgent: true,
    });
  });

  it('stops the service for a null status', async () => {
    const { phone, device } = await loadIdleAdapters();
    await device.notifier.showStatus(buildStatusNotification());

    await device.notifier.showStatus(null);

    expect(phone.background.shownNotification).toBeNull();
  });

  it('stores the text of the next service start for a null status', async () => {
    const { phone, device } = await loadIdleAdapters();
    await device.notifier.showStatus(buildStatusNotification());

    await device.notifier.showStatus(null);

    expect(phone.background.storedNotification).toMatchObject({ title: 'Starting soon', actions: [] });
  });

  it('keeps the service while a wake lock is held', async () => {
    const { phone, device } = await loadIdleAdapters();
    await device.notifier.showStatus(buildStatusNotification());
    device.wakeLock.acquire();

    await device.notifier.showStatus(null);

    expect(phone.isServiceRunning()).toBe(true);
  });

  it('does not start the service for a wake lock alone', async () => {
    const { phone, device } = await loadIdleAdapters();
    device.wakeLock.acquire();

    await device.notifier.showStatus(null);

    expect(phone.isServiceRunning()).toBe(false);
  });

  it('retries a refused start with an unchanged status', async () => {
    const { phone, device } = await loadIdleAdapters();
    phone.background.isServiceStartRefused = true;
    await device.notifier.showStatus(buildStatusNotification());

    phone.background.isServiceStartRefused = false;
    await device.notifier.showStatus(buildStatusNotification());

    expect(phone.isServiceRunning()).toBe(true);
  });
});

describe('subscribeToActions', () => {
  it('delivers earlier presses in order', async () => {
    const { phone, device } = await loadIdleAdapters();
    const listener = jest.fn();
    phone.sendBroadcast('action', 'pause');
    phone.sendBroadcast('action', 'stop');
    await phone.advanceTime(0);

    device.notifier.subscribeToActions(listener);

    expect(listener.mock.calls).toEqual([['pause'], ['stop']]);
  });

  it('ignores an unknown action ID', async () => {
    const { phone, device } = await loadIdleAdapters();
    const listener = jest.fn();
    device.notifier.subscribeToActions(listener);

    phone.sendBroadcast('action', 'unknown');
    await phone.advanceTime(0);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribeToTaps', () => {
  it('reports a tap on the status that precedes the subscription', async () => {
    const { phone, device } = await loadIdleAdapters();
    const listener = jest.fn();
    await device.notifier.showStatus(buildStatusNotification());
    phone.tapNotification();
    await phone.advanceTime(0);

    device.notifier.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['lunch']]);
  });

  it('reports a tap on a reminder', async () => {
    const { device, expoDevice } = await loadIdleAdapters();
    const listener = jest.fn();
    device.notifier.subscribeToTaps(listener);

    expoDevice.notifier.tapListeners.emitEvent('evening');

    expect(listener.mock.calls).toEqual([['evening']]);
  });
});

it('passes everything except the status to the Expo notifier', async () => {
  const { device, expoDevice } = await loadIdleAdapters();
  const content = { title: 'Evening', body: '', scheduleId: 'evening' };
  const reminder = { ...content, id: 'start', dueAt: 1000 };

  await device.notifier.showStatus(buildStatusNotification());
  await device.notifier.setReminders([reminder]);
  await device.notifier.showMissedAlarm(content);

  expect(expoDevice.notifier).toMatchObject({
    labels: NOTIFICATION_LABELS,
    status: null,
    reminders: [reminder],
    missedAlarms: [content],
  });
});
