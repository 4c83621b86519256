import { convertDecibelsToLevel } from '@/platform/inputLevel';
import type { RecordedFile, Recorder } from '@/services/device';

import type { Conditions } from './conditions';
import { writeTemporaryFile } from './fileStore';

interface Recording {
  mediaRecorder: MediaRecorder;
  analyser: AnalyserNode;
  result: Promise<Blob>;
}

export class PreviewRecorder implements Recorder {
  private recording: Recording | null = null;

  constructor(private readonly conditions: Conditions) {}

  async hasPermission(): Promise<boolean> {
    if (this.conditions.microphone === 'denied') return false;
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.conditions.microphone === 'denied') return false;
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch {
      return false;
    }
  }

  async start(maxDurationMs: number): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);

    const mediaRecorder = new MediaRecorder(stream);
    const timeoutId = setTimeout(() => mediaRecorder.stop(), maxDurationMs);
    const result = new Promise<Blob>((resolve) => {
      // Without a time slice, the whole recording arrives in one event after it stops.
      mediaRecorder.addEventListener('dataavailable', ({ data }) => {
        clearTimeout(timeoutId);
        stopTracks(stream);
        void context.close();
        resolve(data);
      });
    });
    mediaRecorder.start();
    this.recording = { mediaRecorder, analyser, result };
  }

  async stop(): Promise<RecordedFile> {
    if (!this.recording) throw new Error('Recorder.stop was called with no recording in progress');
    const { mediaRecorder, result } = this.recording;
    this.recording = null;

    mediaRecorder.stop();
    const blob = await result;
    const extension = /^audio\/(\w+)/.exec(blob.type)?.[1] ?? 'webm';
    return { uri: await writeTemporaryFile(blob), extension };
  }

  getLevel(): number {
    if (!this.recording) return 0;
    const samples = new Float32Array(this.recording.analyser.fftSize);
    this.recording.analyser.getFloatTimeDomainData(samples);
    const peakAmplitude = Math.max(...samples.map(Math.abs));
    return convertDecibelsToLevel(20 * Math.log10(peakAmplitude));
  }
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
