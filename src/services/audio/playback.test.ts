import { buildSound } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { listTimedAudio } from '@test/audioLog';
import { startManualRun } from '@test/launchApp';

const sounds = [buildSound('Gong'), buildSound('Song', { durationMs: 40_000 })];
const EVERY_10_SECONDS = { durationSec: 60, frequencySec: 10 };

function deleteFiles({ files }: FakeDevice): void {
  files.contents.clear();
}

function corruptFiles({ files }: FakeDevice): void {
  for (const bytes of files.contents.values()) bytes.fill(0);
}

describe('a pre-sound', () => {
  it('precedes each announcement', async () => {
    const { clock, device } = await startManualRun(
      [{ preSoundId: 'gong', mode: 'message', message: 'Stretch now' }],
      { sounds },
    );

    await clock.advanceTime(70_000);

    expect(listTimedAudio(device)).toEqual([
      '12:00:00 sound',
      '12:00:02 Stretch now',
      '12:01:00 sound',
      '12:01:02 Stretch now',
    ]);
  });

  it.each([
    ['10 s', 60, '12:00:10 10 minutes remaining'],
    ['half the frequency', 12, '12:00:06 10 minutes remaining'],
  ])('is truncated at %s', async (_, frequencySec, expectedSpeech) => {
    const { clock, device } = await startManualRun([{ preSoundId: 'song', frequencySec }], { sounds });

    await clock.advanceTime(11_000);

    expect(listTimedAudio(device)).toEqual(['12:00:00 sound', expectedSpeech]);
  });

  it('is skipped if its file is missing', async () => {
    const { log } = await startManualRun([{ preSoundId: 'gong' }], { sounds, prepareDevice: deleteFiles });

    expect(log.listAudio()).toEqual(['10 minutes remaining']);
  });

  it('is skipped if the player never calls back', async () => {
    const { clock, log } = await startManualRun([{ preSoundId: 'soft_chime' }], {
      prepareDevice: ({ player }) => (player.state = 'hanging'),
    });

    await clock.advanceTime(10_000);

    expect(log.listAudio()).toEqual(['10 minutes remaining']);
  });

  it('is not followed by a remaining time once the period has ended', async () => {
    const { clock, device } = await startManualRun([{ preSoundId: 'gong', durationSec: 61 }], { sounds });

    await clock.advanceTime(70_000);

    expect(listTimedAudio(device).slice(2)).toEqual(['12:01:00 sound', '12:01:02 Tea finished']);
  });

  it('is not followed by speech once a call has begun', async () => {
    const { clock, device, speaker } = await startManualRun([{ preSoundId: 'gong' }], { sounds });

    device.audioSession.hasCall = true;
    await clock.advanceTime(10_000);

    expect(speaker.spokenTexts).toEqual([]);
  });
});

describe('a recording', () => {
  it('plays at each interval and as a finish event', async () => {
    const { clock, log } = await startManualRun(
      [{ durationSec: 120, mode: 'record', recordId: 'song', finishEvent: 'record', finishRecordId: 'gong' }],
      { sounds },
    );

    await clock.advanceTime(130_000);

    expect(log.listAudio()).toEqual(['sound: song.mp3', 'sound: song.mp3', 'sound: gong.mp3']);
  });

  it('plays to its end', async () => {
    const { clock, device } = await startManualRun(
      [{ durationSec: 30, frequencySec: 30, mode: 'record', recordId: 'song' }],
      { sounds },
    );

    await clock.advanceTime(60_000);

    expect(listTimedAudio(device)).toEqual(['12:00:00 sound', '12:00:40 Tea finished']);
  });

  it.each([
    ['the label if it is missing', deleteFiles, 'Steep', 'Steep'],
    ['the label if it is undecodable', corruptFiles, 'Steep', 'Steep'],
    ['the schedule name if there is no label either', deleteFiles, '', 'Tea'],
  ])('is replaced by %s', async (_, prepareDevice, label, expectedText) => {
    const { log } = await startManualRun([{ label, mode: 'record', recordId: 'gong' }], {
      sounds,
      prepareDevice,
    });

    expect(log.listAudio()).toEqual([expectedText]);
  });

  it('is replaced by the label if it is missing at a finish event', async () => {
    const { clock, speaker } = await startManualRun([
      { label: 'Steep', durationSec: 60, finishEvent: 'record', finishRecordId: 'unknown' },
    ]);

    await clock.advanceTime(60_000);

    expect(speaker.spokenTexts.at(-1)).toBe('Steep');
  });
});

describe('speech', () => {
  it('uses the selected language, engine, rate and stream', async () => {
    const settings = { language: 'de-DE', engineId: 'engine.espeak', rate: 1.5, stream: 'alarm' } as const;

    const { speaker } = await startManualRun([{}], { settings });

    expect(speaker.lastOptions).toMatchObject({ ...settings, voiceId: 'voice-de-DE' });
  });

  it('does not time out for a long message at a slow rate', async () => {
    const { clock, log } = await startManualRun([{ mode: 'message', message: 'a'.repeat(200) }], {
      settings: { rate: 0.5 },
      prepareDevice: ({ speaker }) => (speaker.speechDurationMs = 80_000),
    });

    await clock.advanceTime(90_000);

    expect(log.listEvents('beep')).toEqual([]);
  });

  it.each([
    ['does not time out if a slow voice needs 12 s', 12_000, ['10 minutes remaining']],
    ['times out if it begins and never ends', Infinity, ['10 minutes remaining', 'beep: failure_beep.wav']],
  ])('%s', async (_, speechDurationMs, expectedAudio) => {
    const { clock, log } = await startManualRun([{}], {
      prepareDevice: ({ speaker }) => (speaker.speechDurationMs = speechDurationMs),
    });

    await clock.advanceTime(20_000);

    expect(log.listAudio()).toEqual(expectedAudio);
  });

  it('is replaced by a beep if the engine refuses', async () => {
    const { device } = await startManualRun([{}], {
      prepareDevice: ({ speaker }) => (speaker.state = 'failing'),
    });

    expect(listTimedAudio(device)).toEqual(['12:00:00 beep']);
  });
});

describe('an engine that hangs for 45 s of announcements every 10 s', () => {
  async function hangEngine() {
    const app = await startManualRun([EVERY_10_SECONDS], {
      prepareDevice: ({ speaker }) => (speaker.state = 'hanging'),
    });
    await app.clock.advanceTime(45_000);
    app.speaker.state = 'ready';
    return app;
  }

  it('causes a beep for each announcement', async () => {
    const { log } = await hangEngine();

    expect(log.listEvents('beep')).toHaveLength(4);
  });

  it('sets hasEngineFailed', async () => {
    const { services } = await hangEngine();

    expect(services.voices.state.getState().hasEngineFailed).toBe(true);
  });

  it('then speaks only the current value', async () => {
    const { clock, speaker } = await hangEngine();

    await clock.advanceTime(14_000);

    expect(speaker.spokenTexts).toEqual(['10 seconds remaining']);
  });

  it('clears hasEngineFailed when speech works again', async () => {
    const { clock, services } = await hangEngine();

    await clock.advanceTime(14_000);

    expect(services.voices.state.getState().hasEngineFailed).toBe(false);
  });
});
