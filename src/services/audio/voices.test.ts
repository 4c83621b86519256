import { createVoice } from '@test/fakes/fakeAudio';
import { listTimedAudio } from '@test/audioLog';
import { startManualRun } from '@test/launchApp';

import { listUsableVoices, matchesRegion, selectVoice } from './voices';

describe('listUsableVoices', () => {
  it.each([
    ["lists the locale's region before another", 'pt-BR', ['pt-PT', 'es-ES', 'pt_BR'], ['pt_BR', 'pt-PT']],
    ["lists the locale's region before a numeric one", 'es-ES', ['es-419', 'es-ES'], ['es-ES', 'es-419']],
    ['omits Cantonese for zh-CN', 'zh-CN', ['zh-HK', 'yue-CN', 'zh-yue', 'zh-TW', 'cmn'], ['cmn', 'zh-TW']],
  ] as const)('%s', (_, locale, languages, expectedLanguages) => {
    const voices = languages.map((language) => createVoice(language));

    expect(listUsableVoices(voices, locale).map((voice) => voice.language)).toEqual(expectedLanguages);
  });

  it.each([{ requiresNetwork: true }, { isInstalled: false }])('omits a voice with %j', (overrides) => {
    expect(listUsableVoices([createVoice('de-DE', overrides)], 'de-DE')).toEqual([]);
  });
});

it('does not match the region of a de-AT voice with de-DE', () => {
  expect(matchesRegion(createVoice('de-AT'), 'de-DE')).toBe(false);
});

it.each([
  ['the chosen voice', 'voice-de-AT', 'de-AT'],
  ['the first voice if the chosen one is absent', 'uninstalled', 'de-DE'],
])('selects %s', (_, voiceId, expectedLanguage) => {
  expect(selectVoice([createVoice('de-DE'), createVoice('de-AT')], voiceId)?.language).toBe(expectedLanguage);
});

it('beeps instead of speaking another language, until a voice is installed', async () => {
  const { clock, device } = await startManualRun([{}], {
    prepareDevice: ({ speaker }) => (speaker.voices = [createVoice('de-DE')]),
  });

  device.speaker.voices = [createVoice('en-US')];
  await clock.advanceTime(60_000);

  expect(listTimedAudio(device)).toEqual(['12:00:00 beep', '12:01:00 9 minutes remaining']);
});

it('resets an engine that refuses an utterance', async () => {
  const { device } = await startManualRun([{}], {
    prepareDevice: ({ speaker }) => (speaker.state = 'failing'),
  });

  expect(device.speaker.resetCount).toBe(1);
});

it('reports an engine whose voice list never arrives as failed', async () => {
  const { clock, services } = await startManualRun([{}], {
    prepareDevice: ({ speaker }) => (speaker.getVoices = () => new Promise(() => undefined)),
  });

  await clock.advanceTime(20_000);

  expect(services.voices.state.getState()).toEqual({ usableVoices: null, hasEngineFailed: true });
});
