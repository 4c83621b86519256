import { fakeNotifications } from '@test/expo/fakeNotifications';

import { NotificationResponses } from './notificationResponses';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('@test/expo/fakeNotifications').fakeNotifications.module,
);

function recordResponses(responses: NotificationResponses): string[] {
  const events: string[] = [];
  responses.actions.subscribe((actionId) => events.push(`action ${actionId}`));
  responses.taps.subscribe((scheduleId) => events.push(`tap ${scheduleId}`));
  return events;
}

beforeEach(() => fakeNotifications.reset());

it('does not report an action press as a tap', () => {
  const events = recordResponses(new NotificationResponses());

  fakeNotifications.emitResponse({ scheduleId: 'lunch' }, 'pause');

  expect(events).toEqual(['action pause']);
});

it('ignores a tap on a notification without a schedule', () => {
  const events = recordResponses(new NotificationResponses());

  fakeNotifications.emitResponse(undefined);

  expect(events).toEqual([]);
});

it('delivers earlier presses to the first subscriber only', () => {
  const responses = new NotificationResponses();
  fakeNotifications.emitResponse({}, 'snooze');
  fakeNotifications.emitResponse({}, 'stop');

  expect(recordResponses(responses)).toEqual(['action snooze', 'action stop']);
  expect(recordResponses(responses)).toEqual([]);
});

it('reports the tap that launched the app', () => {
  fakeNotifications.emitResponse({ scheduleId: 'evening' });

  expect(recordResponses(new NotificationResponses())).toEqual(['tap evening']);
});

it('reports the launch response once when it also arrives as an event', () => {
  fakeNotifications.emitResponse({}, 'dismiss');
  const events = recordResponses(new NotificationResponses());

  fakeNotifications.emitResponse({}, 'dismiss');

  expect(events).toEqual(['action dismiss']);
});

it('does not repeat a handled response after the bundle reloads', () => {
  recordResponses(new NotificationResponses());
  fakeNotifications.emitResponse({}, 'stop');

  expect(recordResponses(new NotificationResponses())).toEqual([]);
});
