import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BUILT_IN_SOUNDS, FAILURE_BEEP } from '@/models/builtInSounds';

import { SCORES } from './scores';
import { renderScore, SAMPLE_RATE_HZ } from './synthesizer';
import { encodeWav } from './wav';

export function generateSounds(outputDirectory: string): void {
  for (const { id, durationMs } of [...BUILT_IN_SOUNDS, FAILURE_BEEP]) {
    const samples = renderScore(SCORES[id], durationMs);
    writeFileSync(path.join(outputDirectory, `${id}.wav`), encodeWav(samples, SAMPLE_RATE_HZ));
  }
}
