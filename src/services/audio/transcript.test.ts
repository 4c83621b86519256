import { startManualRun } from '@test/launchApp';

it('stores the last announcement of a run separately from lastText', async () => {
  const { clock, services } = await startManualRun([{}]);

  void services.audio.speakTime();
  await clock.advanceTime(5000);

  const { lastText, lastTextByRunId } = services.transcript.state.getState();
  expect([lastText, ...Object.values(lastTextByRunId)]).toEqual(['It is 12 hundred', '10 minutes remaining']);
});

it('records an announcement that the engine refused', async () => {
  const { services } = await startManualRun([{}], {
    prepareDevice: ({ speaker }) => (speaker.state = 'failing'),
  });

  expect(services.transcript.state.getState().lastText).toBe('10 minutes remaining');
});

it('drops the text of an ended run', async () => {
  const { clock, services } = await startManualRun([{ durationSec: 60 }]);

  await clock.advanceTime(60_000);

  expect(services.transcript.state.getState().lastTextByRunId).toEqual({});
});
