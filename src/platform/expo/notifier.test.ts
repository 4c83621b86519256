import type { Reminder, StatusNotification } from '@/services/device';
import { fakeNotifications } from '@test/expo/fakeNotifications';

import { ExpoNotifier } from './notifier';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expo/fakeNotifications').fakeNotifications.module,
);

const NOW = 1_800_000_000_000;
const STATUS: StatusNotification = {
  title: '1 schedule running',
  body: 'Lunch',
  scheduleId: 'lunch',
  actions: [{ id: 'stop', label: 'Stop' }],
  isAlarmRinging: false,
  hasPendingEvents: true,
};

function createReminder(id: string, dueAt = NOW + 60_000): Reminder {
  return { id, dueAt, title: id, body: 'Tap to join', scheduleId: id };
}

const listPresented = () => [...fakeNotifications.presented.values()].map(({ content }) => content);
const listPending = () => [...fakeNotifications.pending.values()];

let notifier: ExpoNotifier;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  fakeNotifications.reset();
  notifier = new ExpoNotifier();
});

it('creates no status channel until it shows a status', async () => {
  await notifier.setLabels({
    statusChannelName: 'Running',
    alarmChannelName: 'Alarms',
    reminderChannelName: 'Reminders',
    imminentStartTitle: 'Starting',
  });

  expect([...fakeNotifications.channels.values()]).toMatchObject([{ name: 'Reminders' }]);
});

describe('status', () => {
  it('replaces the previous status silently', async () => {
    await notifier.showStatus(STATUS);
    await notifier.showStatus({ ...STATUS, title: '2 schedules running' });

    expect(listPresented()).toMatchObject([
      { title: '2 schedules running', sound: false, interruptionLevel: 'passive' },
    ]);
  });

  it('is shown while the app is open', async () => {
    fakeNotifications.isForeground = true;

    await notifier.showStatus(STATUS);

    expect(listPresented()).toHaveLength(1);
  });

  it('has the given actions', async () => {
    await notifier.showStatus(STATUS);

    expect(fakeNotifications.categories.get(listPresented()[0]?.categoryIdentifier ?? '')).toEqual([
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: false } },
    ]);
  });

  it('is shown without actions', async () => {
    await notifier.showStatus({ ...STATUS, actions: [] });

    expect(listPresented()).toHaveLength(1);
  });

  it('is time-sensitive while an alarm rings', async () => {
    await notifier.showStatus({ ...STATUS, isAlarmRinging: true });

    expect(listPresented()).toMatchObject([{ interruptionLevel: 'timeSensitive' }]);
  });

  it('is removed by a call that follows before it has appeared', async () => {
    await Promise.all([notifier.showStatus(STATUS), notifier.showStatus(null)]);

    expect(listPresented()).toEqual([]);
  });

  it('resolves when the library rejects', async () => {
    fakeNotifications.module.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));

    await expect(notifier.showStatus(STATUS)).resolves.toBeUndefined();
  });
});

describe('reminders', () => {
  it('are audible and time-sensitive', async () => {
    await notifier.setReminders([createReminder('evening')]);

    expect(listPending()).toMatchObject([{ content: { sound: true, interruptionLevel: 'timeSensitive' } }]);
  });

  it('are rounded up to a whole second', async () => {
    await notifier.setReminders([createReminder('evening', NOW + 60_400)]);

    expect(listPending()).toMatchObject([{ trigger: { date: NOW + 61_000 } }]);
  });

  it('replace those of an earlier process', async () => {
    await notifier.setReminders([createReminder('morning')]);

    await new ExpoNotifier().setReminders([createReminder('evening')]);

    expect(listPending()).toMatchObject([{ content: { title: 'evening' } }]);
  });

  it('stay pending when their replacement never completes', async () => {
    await notifier.setReminders([createReminder('evening')]);
    fakeNotifications.module.scheduleNotificationAsync.mockReturnValueOnce(new Promise(() => {}));

    void notifier.setReminders([createReminder('evening')]);
    await jest.advanceTimersByTimeAsync(0);

    expect(listPending()).toHaveLength(1);
  });

  it('are scheduled although one is already in the past', async () => {
    await notifier.setReminders([createReminder('morning', NOW - 1000), createReminder('evening')]);

    expect(listPending()).toMatchObject([{ content: { title: 'evening' } }]);
  });

  it('are hidden while the app is open', async () => {
    fakeNotifications.isForeground = true;
    await notifier.setReminders([createReminder('evening')]);

    await fakeNotifications.deliverPending();

    expect(listPresented()).toEqual([]);
  });

  it('report their schedule when tapped', async () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    await notifier.setReminders([createReminder('evening')]);

    fakeNotifications.emitResponse(listPending()[0]?.content.data);

    expect(listener.mock.calls).toEqual([['evening']]);
  });
});

it('keeps one notification for each missed alarm', async () => {
  await notifier.showMissedAlarm({ title: 'Missed alarm: Pasta', body: '12:10', scheduleId: null });
  await notifier.showMissedAlarm({ title: 'Missed alarm: Tea', body: '12:11', scheduleId: null });

  expect(listPresented()).toMatchObject([{ title: 'Missed alarm: Pasta' }, { title: 'Missed alarm: Tea' }]);
});
