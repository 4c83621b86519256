import type { Player, PlayOptions } from '@/services/device';

import type { AndroidAudioModule } from '../../../modules/android-audio';
import { type AudioRequest, createAudioRequest } from './audioRequest';
import type { CallMonitor } from './callMonitor';

export class AndroidPlayer implements Player {
  private request: AudioRequest | null = null;

  constructor(
    private readonly nativeModule: AndroidAudioModule,
    private readonly callMonitor: CallMonitor,
  ) {}

  play(uri: string, options: PlayOptions): Promise<void> {
    return this.startPlayback(uri, options, false);
  }

  loop(uri: string, options: PlayOptions): Promise<void> {
    return this.startPlayback(uri, options, true);
  }

  stop(): void {
    this.request?.resolve();
    this.nativeModule.stopPlayback().catch((error) => console.warn('stopPlayback failed', error));
  }

  private async startPlayback(
    uri: string,
    { stream, onStart }: PlayOptions,
    isLooping: boolean,
  ): Promise<void> {
    this.request?.resolve();
    const request = createAudioRequest(this.nativeModule, onStart);
    this.request = request;
    this.callMonitor.watchRequest(request, () => this.stop());
    this.nativeModule.startPlayback(request.id, uri, stream, isLooping).catch(request.reject);
    await request.result;
  }
}
