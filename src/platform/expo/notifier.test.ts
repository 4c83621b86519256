import type { Reminder } from '@/services/device';
import { buildStatusNotification, NOTIFICATION_LABELS } from '@test/builders';
import { fakeNotifications } from '@test/expo/fakeNotifications';

import { ExpoNotifier } from './notifier';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expo/fakeNotifications').fakeNotifications.module,
);

const NOW = 1_800_000_000_000;
const STATUS = buildStatusNotification();

function createReminder(id: string, dueAt = NOW + 60_000): Reminder {
  return { id, dueAt, title: id, body: 'Tap to join', scheduleId: id };
}

const listPresentedContents = () => [...fakeNotifications.presented.values()].map(({ content }) => content);
const listPendingRequests = () => [...fakeNotifications.pending.values()];

let notifier: ExpoNotifier;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  fakeNotifications.reset();
  notifier = new ExpoNotifier();
});

it('creates no status channel until it shows a status', async () => {
  await notifier.setLabels(NOTIFICATION_LABELS);

  expect([...fakeNotifications.channels.values()]).toMatchObject([{ name: 'Reminders' }]);
});

describe('status', () => {
  it('replaces the previous status silently', async () => {
    await notifier.showStatus(STATUS);
    await notifier.showStatus({ ...STATUS, title: '2 schedules running' });

    expect(listPresentedContents()).toMatchObject([
      { title: '2 schedules running', sound: false, interruptionLevel: 'passive' },
    ]);
  });

  it('is shown while the app is open', async () => {
    fakeNotifications.isForeground = true;

    await notifier.showStatus(STATUS);

    expect(listPresentedContents()).toHaveLength(1);
  });

  it('has the given actions', async () => {
    await notifier.showStatus(STATUS);

    expect(fakeNotifications.categories.get(listPresentedContents()[0]?.categoryIdentifier ?? '')).toEqual([
      { identifier: 'stop', buttonTitle: 'Stop', options: { opensAppToForeground: false } },
    ]);
  });

  it('is shown without actions', async () => {
    await notifier.showStatus({ ...STATUS, actions: [] });

    expect(listPresentedContents()).toHaveLength(1);
  });

  it('is time-sensitive while an alarm rings', async () => {
    await notifier.showStatus({ ...STATUS, isAlarmRinging: true });

    expect(listPresentedContents()).toMatchObject([{ interruptionLevel: 'timeSensitive' }]);
  });

  it('is removed by a call that follows before it has appeared', async () => {
    await Promise.all([notifier.showStatus(STATUS), notifier.showStatus(null)]);

    expect(listPresentedContents()).toEqual([]);
  });

  it('resolves when the library rejects', async () => {
    fakeNotifications.module.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not authorized'));

    await expect(notifier.showStatus(STATUS)).resolves.toBeUndefined();
  });
});

describe('reminders', () => {
  it('are audible and time-sensitive', async () => {
    await notifier.setReminders([createReminder('evening')]);

    expect(listPendingRequests()).toMatchObject([
      { content: { sound: true, interruptionLevel: 'timeSensitive' } },
    ]);
  });

  it('are rounded up to a whole second', async () => {
    await notifier.setReminders([createReminder('evening', NOW + 60_400)]);

    expect(listPendingRequests()).toMatchObject([{ trigger: { date: NOW + 61_000 } }]);
  });

  it('replace those of an earlier process', async () => {
    await notifier.setReminders([createReminder('morning')]);

    await new ExpoNotifier().setReminders([createReminder('evening')]);

    expect(listPendingRequests()).toMatchObject([{ content: { title: 'evening' } }]);
  });

  it('stay pending when their replacement never completes', async () => {
    await notifier.setReminders([createReminder('evening')]);
    fakeNotifications.module.scheduleNotificationAsync.mockReturnValueOnce(new Promise(() => {}));

    void notifier.setReminders([createReminder('evening')]);
    await jest.advanceTimersByTimeAsync(0);

    expect(listPendingRequests()).toHaveLength(1);
  });

  it('are scheduled although one is already in the past', async () => {
    await notifier.setReminders([createReminder('morning', NOW - 1000), createReminder('evening')]);

    expect(listPendingRequests()).toMatchObject([{ content: { title: 'evening' } }]);
  });

  it('are hidden while the app is open', async () => {
    fakeNotifications.isForeground = true;
    await notifier.setReminders([createReminder('evening')]);

    await fakeNotifications.deliverPendingRequests();

    expect(listPresentedContents()).toEqual([]);
  });

  it('report their schedule when tapped', async () => {
    const listener = jest.fn();
    notifier.subscribeToTaps(listener);
    await notifier.setReminders([createReminder('evening')]);

    fakeNotifications.emitResponse(listPendingRequests()[0]?.content.data);

    expect(listener.mock.calls).toEqual([['evening']]);
  });
});

it('keeps one notification for each missed alarm', async () => {
  await notifier.showMissedAlarm({ title: 'Missed alarm: Pasta', body: '12:10', scheduleId: null });
  await notifier.showMissedAlarm({ title: 'Missed alarm: Tea', body: '12:11', scheduleId: null });

  expect(listPresentedContents()).toMatchObject([
    { title: 'Missed alarm: Pasta' },
    { title: 'Missed alarm: Tea' },
  ]);
});
