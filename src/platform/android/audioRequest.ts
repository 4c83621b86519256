import type { AndroidAudioModule } from '../../../modules/android-audio';

let nextRequestNumber = 1;

/** "flushed" means that the engine removed the utterance before it became audible. */
export type AudioOutcome = 'ended' | 'flushed';

export interface AudioRequest {
  id: string;
  /** Rejects when the request fails. */
  result: Promise<AudioOutcome>;
  isSettled(): boolean;
  resolve(): void;
  reject(error: unknown): void;
}

/** Follows one utterance or sound through the module's events. A settled request ignores later events. */
export function createAudioRequest(nativeModule: AndroidAudioModule, onStart: () => void): AudioRequest {
  const id = String(nextRequestNumber++);
  let isSettled = false;
  let hasStarted = false;
  let resolveResult: (outcome: AudioOutcome) => void;
  let rejectResult: (error: unknown) => void;
  const result = new Promise<AudioOutcome>((resolve, reject) => {
    resolveResult = resolve;
    rejectResult = reject;
  });

  const subscription = nativeModule.addListener('onRequestState', ({ requestId, state }) => {
    if (requestId !== id) return;
    if (state === 'started') handleStart();
    else if (state === 'finished') resolve();
    else if (state === 'stopped') resolve(hasStarted ? 'ended' : 'flushed');
    else reject(new Error(`Audio request ${id} failed`));
  });

  function handleStart(): void {
    hasStarted = true;
    onStart();
  }

  function resolve(outcome: AudioOutcome = 'ended'): void {
    stopListening();
    resolveResult(outcome);
  }

  function reject(error: unknown): void {
    stopListening();
    rejectResult(error);
  }

  function stopListening(): void {
    isSettled = true;
    subscription.remove();
  }

  return { id, result, isSettled: () => isSettled, resolve, reject };
}
