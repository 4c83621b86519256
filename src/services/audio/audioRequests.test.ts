import { buildManualSchedule, buildPeriod, buildSound } from '@test/builders';
import { listTimedAudio } from '@test/audioLog';
import { launchApp, startManualRun, startManualRuns } from '@test/launchApp';

const sounds = [buildSound('Song', { durationMs: 180_000 })];

describe('tap-to-speak', () => {
  it('waits for the current announcement', async () => {
    const { clock, device, services } = await startManualRun([{}]);

    void services.audio.speakTime();
    await clock.advanceTime(5000);

    expect(listTimedAudio(device)).toEqual(['12:00:00 10 minutes remaining', '12:00:01 It is 12 hundred']);
  });

  it('speaks once for two taps', async () => {
    const { clock, services, speaker } = await launchApp();

    void services.audio.speakTime();
    void services.audio.speakTime();
    await clock.advanceTime(5000);

    expect(speaker.spokenTexts).toEqual(['It is 12 hundred']);
  });

  it('speaks while announcements are muted', async () => {
    const { clock, services, speaker } = await launchApp();
    services.controls.muteAnnouncements(1_800_000);

    void services.audio.speakTime();
    await clock.advanceTime(0);

    expect(speaker.spokenTexts).toEqual(['It is 12 hundred']);
  });
});

describe('the spoken status', () => {
  it('states the time if nothing is running', async () => {
    const { clock, services, speaker } = await launchApp();

    void services.audio.speakStatus();
    await clock.advanceTime(0);

    expect(speaker.spokenTexts).toEqual(['It is 12 hundred, No schedule is running']);
  });

  it('states the round, period and exact remaining time of each run', async () => {
    const schedules = [
      buildManualSchedule('Tabata', [{ label: 'Work', durationSec: 60 }], { roundCount: 8 }),
      buildManualSchedule('Tea', [{}]),
    ];
    const { clock, log, services, speaker } = await startManualRuns(schedules);
    await clock.advanceTime(48_000);
    for (const { id } of schedules) services.controls.pauseRun(id);
    log.events = [];

    void services.audio.speakStatus();
    await clock.advanceTime(5000);

    expect(speaker.spokenTexts).toEqual([
      'Tabata, Round 1 of 8, Work, paused, 12 seconds remaining',
      'Tea, paused, 9 minutes 12 seconds remaining',
    ]);
  });
});

describe('Preview', () => {
  it.each([
    [{ preSoundId: 'soft_chime' }, ['sound: soft_chime.wav', '10 minutes remaining']],
    [{ mode: 'elapsed' }, ['1 minute elapsed']],
    [{ mode: 'record', recordId: 'song' }, ['sound: song.mp3']],
  ] as const)('plays a sample of the period %j', async (period, expectedAudio) => {
    const { clock, log, services } = await launchApp({ sounds });

    void services.audio.previewPeriod(buildPeriod(period), 'Tea');
    await clock.advanceTime(5000);

    expect(log.listAudio()).toEqual(expectedAudio);
  });
});

describe('library playback', () => {
  it('is interrupted by a due announcement', async () => {
    const { clock, device, services } = await startManualRun([{}], { sounds });
    await clock.advanceTime(50_000);

    void services.audio.previewSound('song');
    await clock.advanceTime(30_000);

    expect(listTimedAudio(device).slice(1)).toEqual(['12:00:50 sound', '12:01:00 9 minutes remaining']);
  });

  it('can be stopped', async () => {
    const { clock, services } = await launchApp({ sounds });
    void services.audio.previewSound('song');
    await clock.advanceTime(1000);

    services.audio.stopPreview();
    await clock.advanceTime(0);

    expect(services.queue.isBusy.getState()).toBe(false);
  });

  it('reports a missing file', async () => {
    const { services } = await launchApp({ sounds, prepareDevice: ({ files }) => files.contents.clear() });

    expect(await services.audio.previewSound('song')).toBe(false);
  });
});

it('tests the voice of a newly selected language', async () => {
  const { clock, services, speaker } = await launchApp();
  await services.stores.settings.save((settings) => ({ ...settings, language: 'de-DE' }));

  void services.audio.testVoice();
  await clock.advanceTime(0);

  expect(speaker.lastOptions).toMatchObject({ language: 'de-DE', voiceId: 'voice-de-DE' });
});
