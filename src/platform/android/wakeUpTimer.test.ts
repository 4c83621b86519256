import { loadAdapters, loadIdleAdapters } from '@test/android/androidDevice';
import { buildStatusNotification } from '@test/builders';

/** Arms the timer `delayMs` ahead, and records each callback with the milliseconds since then. */
async function armTimer(delayMs: number) {
  const { phone, device } = await loadIdleAdapters();
  const armedAt = Date.now();
  const calls: string[] = [];
  device.wakeUpTimer.subscribe({
    onImminent: () => calls.push(`imminent ${Date.now() - armedAt}`),
    onDue: () => calls.push(`due ${Date.now() - armedAt}`),
  });
  device.wakeUpTimer.arm(armedAt + delayMs);
  return { phone, device, calls, armedAt };
}

it('wakes the device 10 s before a distant event', async () => {
  const { phone, calls } = await armTimer(600_000);

  await phone.advanceTime(600_000);

  expect(calls).toEqual(['imminent 590000', 'due 600000']);
});

it('holds the wake lock only from the alarm to a distant event', async () => {
  const { phone } = await armTimer(600_000);

  await phone.advanceTime(601_000);

  expect(phone.wakeLockHeldMs).toBe(10_000);
});

it('waits for an event that is 30 s away without an alarm before it', async () => {
  const { phone, calls } = await armTimer(30_000);

  await phone.advanceTime(30_000);

  expect(calls).toEqual(['imminent 0', 'due 30000']);
});

it('keeps an alarm 5 s after an imminent event', async () => {
  const { phone, armedAt } = await armTimer(20_000);

  expect(phone.background.alarmAt).toBe(armedAt + 25_000);
});

it('reports an event once when it is armed repeatedly', async () => {
  const { phone, device, calls, armedAt } = await armTimer(20_000);

  device.wakeUpTimer.arm(armedAt + 20_000);
  await phone.advanceTime(20_000);

  expect(calls).toEqual(['imminent 0', 'due 20000']);
});

it('is not due early when the wall clock falls behind the native timer', async () => {
  const { phone, calls, armedAt } = await armTimer(20_000);

  jest.setSystemTime(armedAt - 300);
  await phone.advanceTime(21_000);

  expect(calls).toEqual(['imminent 0', 'due 20000']);
});

it('repeats an unhandled event at doubling intervals', async () => {
  const { phone, calls } = await armTimer(0);

  await phone.advanceTime(40_000);

  expect(calls).toEqual(['imminent 0', 'due 0', 'due 5000', 'due 10000', 'due 20000', 'due 40000']);
});

it('keeps the wake lock when the listener arms another imminent event', async () => {
  const { phone, device } = await armTimer(1000);
  device.wakeUpTimer.subscribe({
    onDue: () => device.wakeUpTimer.arm(Date.now() + 10_000),
    onImminent: jest.fn(),
  });

  await phone.advanceTime(5000);

  expect(phone.wakeLockHeldMs).toBe(5000);
});

it('releases the alarm, the service and the wake lock when disarmed', async () => {
  const { phone, device } = await armTimer(20_000);

  device.wakeUpTimer.arm(null);

  expect(phone.background).toMatchObject({ alarmAt: null, shownNotification: null });
  expect(phone.isWakeLockHeld()).toBe(false);
});

it('releases the service and the wake lock after an alarm with nothing armed', async () => {
  const { phone } = await loadIdleAdapters();

  phone.sendBroadcast('alarm');
  await phone.advanceTime(0);

  expect(phone.isServiceRunning()).toBe(false);
  expect(phone.isWakeLockHeld()).toBe(false);
});

describe('without exact alarms', () => {
  it('is due on time while the app is open', async () => {
    const { phone, calls } = await armTimer(600_000);
    phone.background.canScheduleExactAlarms = false;

    await phone.openApp();
    await phone.advanceTime(600_000);

    expect(calls).toEqual(['imminent 590000', 'due 600000']);
  });

  it.each([
    ['holds the wake lock while events are pending', true],
    ['holds no wake lock while no event is pending', false],
  ])('%s', async (_, hasPendingEvents) => {
    const { phone, device } = await loadIdleAdapters();
    phone.background.canScheduleExactAlarms = false;

    await device.notifier.showStatus(buildStatusNotification({ hasPendingEvents }));
    device.wakeUpTimer.arm(Date.now() + 600_000);

    expect(phone.isWakeLockHeld()).toBe(hasPendingEvents);
  });
});

describe('in a new process', () => {
  it('holds the wake lock until the first arm', async () => {
    const { phone, device } = await loadAdapters();

    await phone.advanceTime(700);
    device.wakeUpTimer.arm(null);
    await phone.advanceTime(600_000);

    expect(phone.wakeLockHeldMs).toBe(700);
  });

  it('releases the wake lock after 60 s if arm is never called', async () => {
    const { phone } = await loadAdapters();

    await phone.advanceTime(600_000);

    expect(phone.wakeLockHeldMs).toBe(60_000);
  });
});
