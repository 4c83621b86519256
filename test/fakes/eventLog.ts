import type { Clock } from '@/services/device';

export interface DeviceEvent {
  epochMs: number;
  type: 'speech' | 'sound' | 'beep' | 'alarmStart' | 'alarmStop' | 'notification';
  /** The spoken text, the sound's file name or the notification title. */
  text: string;
}

/** What a user would hear and see from the fake device, in order. */
export class EventLog {
  events: DeviceEvent[] = [];

  constructor(private readonly clock: Clock) {}

  recordEvent(type: DeviceEvent['type'], text: string): void {
    this.events.push({ epochMs: this.clock.getNow(), type, text });
  }

  listEvents(type: DeviceEvent['type']): DeviceEvent[] {
    return this.events.filter((event) => event.type === type);
  }

  listAudibleEvents(): DeviceEvent[] {
    return this.events.filter(({ type }) => type !== 'notification');
  }

  /** Returns each utterance as its text, and each other audible event as "type: file name". */
  listAudio(): string[] {
    return this.listAudibleEvents().map(({ type, text }) => (type === 'speech' ? text : `${type}: ${text}`));
  }
}
