import type { Playback } from './playback';

/**
 * - "alarm": plays before everything else, until it is removed.
 * - "finish": a finish phrase or recording; never replaced and never expires.
 * - "value": a periodic time, elapsed or remaining announcement.
 * - "message": a periodic custom message or recording.
 * - "request": tap-to-speak and the spoken status.
 * - "preview", "count": Preview, Test voice, library playback and the final count; a due event interrupts them.
 */
type QueueItemKind = 'alarm' | 'finish' | 'value' | 'message' | 'request' | 'preview' | 'count';

/**
 * - "failed": the speech failed, or `play` rejected.
 * - "expired": `expiresAt` passed, or a newer announcement replaced the item.
 * - "dropped": the item was removed, or a call, an alarm or a recording prevented it.
 */
export type QueueOutcome =
  { status: 'played'; startedAt: number } | { status: 'failed' | 'expired' | 'dropped' };

export interface QueueItem {
  kind: QueueItemKind;
  dueAt: number;
  runId?: string;
  /** Neither the item nor its speech begins at or after this instant. */
  expiresAt?: number;
  play(playback: Playback): Promise<void>;
  onSettled?(outcome: QueueOutcome): void;
}

export function isPeriodic(item: QueueItem): boolean {
  return item.kind === 'value' || item.kind === 'message';
}

export function isUserRequest(item: QueueItem): boolean {
  return item.kind === 'request' || item.kind === 'preview';
}

export function yieldsToDueEvents(item: QueueItem): boolean {
  return item.kind === 'preview' || item.kind === 'count';
}

/** Returns whether the item is played again from its beginning after an alarm or a recording cuts it. */
export function survivesInterruption(item: QueueItem): boolean {
  return item.kind === 'alarm' || item.kind === 'finish' || item.kind === 'message';
}
