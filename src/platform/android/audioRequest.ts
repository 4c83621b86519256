import type { AndroidAudioModule } from '../../../modules/android-audio';

let nextRequestNumber = 1;

export interface AudioRequest {
  id: string;
  /** Resolves when the request finishes, and rejects when it fails. */
  result: Promise<void>;
  isSettled(): boolean;
  resolve(): void;
  reject(error: unknown): void;
}

/** Follows one utterance or sound through the module's events. A settled request ignores later events. */
export function createAudioRequest(nativeModule: AndroidAudioModule, onStart: () => void): AudioRequest {
  const id = String(nextRequestNumber++);
  let isSettled = false;
  let resolveResult: () => void;
  let rejectResult: (error: unknown) => void;
  const result = new Promise<void>((resolve, reject) => {
    resolveResult = resolve;
    rejectResult = reject;
  });

  const subscription = nativeModule.addListener('onRequestState', ({ requestId, state }) => {
    if (requestId !== id) return;
    if (state === 'started') onStart();
    else if (state === 'finished') resolve();
    else reject(new Error(`Audio request ${id} failed`));
  });

  function resolve(): void {
    stopListening();
    resolveResult();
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
