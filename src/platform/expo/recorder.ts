import {
  AudioModule,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type NativeAudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { RecordedFile, Recorder } from '@/services/device';

import { convertDecibelsToLevel } from '../inputLevel';
import type { ExpoAudioSession } from './audioSession';

const EXTENSION = 'm4a';

/** expo-audio pauses a recording while the app is in the background. */
export class ExpoRecorder implements Recorder {
  private recorder: AudioRecorder | null = null;

  constructor(private readonly audioSession: ExpoAudioSession) {}

  async hasPermission(): Promise<boolean> {
    return (await getRecordingPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    return (await requestRecordingPermissionsAsync()).granted;
  }

  async start(maxDurationMs: number): Promise<void> {
    await this.audioSession.setRecording(true);
    try {
      const recorder = createRecorder();
      this.recorder = recorder;
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxDurationMs / 1000 });
    } catch (error) {
      await this.releaseRecorder();
      throw error;
    }
  }

  async stop(): Promise<RecordedFile> {
    const { recorder } = this;
    if (!recorder) throw new Error('Recorder.stop was called with no recording in progress');
    try {
      await recorder.stop();
      if (!recorder.uri) throw new Error('The stopped recorder has no uri');
      return { uri: recorder.uri, extension: EXTENSION };
    } finally {
      await this.releaseRecorder();
    }
  }

  getLevel(): number {
    return convertDecibelsToLevel(this.recorder?.getStatus().metering ?? -Infinity);
  }

  private async releaseRecorder(): Promise<void> {
    this.recorder?.release();
    this.recorder = null;
    await this.audioSession.setRecording(false);
  }
}

/** The native constructor reads the platform's options from the top level, where `useAudioRecorder` puts them. */
function createRecorder(): AudioRecorder {
  const { ios, android, sampleRate, bitRate } = RecordingPresets.HIGH_QUALITY;
  const nativeModule: NativeAudioModule = AudioModule;
  return new nativeModule.AudioRecorder({
    ...(Platform.OS === 'ios' ? ios : android),
    extension: `.${EXTENSION}`,
    sampleRate,
    bitRate,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  });
}
