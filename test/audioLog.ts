import { toLocalTime } from '@/scheduling/localTime';

import type { FakeDevice } from './fakes/fakeDevice';

function formatLocalTime(epochMs: number, { clock }: FakeDevice): string {
  const { time, second } = toLocalTime(epochMs, clock);
  return `${time}:${String(second).padStart(2, '0')}`;
}

/** Returns each utterance as "HH:mm:ss text", in the device's current zone. */
export function listTimedSpeech(device: FakeDevice): string[] {
  return device.log
    .listEvents('speech')
    .map(({ epochMs, text }) => `${formatLocalTime(epochMs, device)} ${text}`);
}

/** As `listTimedSpeech`, with each other audible event as "HH:mm:ss type". */
export function listTimedAudio(device: FakeDevice): string[] {
  return device.log
    .listAudibleEvents()
    .map(
      ({ epochMs, type, text }) => `${formatLocalTime(epochMs, device)} ${type === 'speech' ? text : type}`,
    );
}

/** Returns the start of each utterance as an ISO 8601 string in UTC. */
export function listSpeechTimestamps({ log }: FakeDevice): string[] {
  return log.listEvents('speech').map(({ epochMs }) => new Date(epochMs).toISOString());
}
