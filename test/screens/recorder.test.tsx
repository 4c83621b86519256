import { screen } from '@testing-library/react-native';
import type { LaunchOptions } from '@test/launchApp';
import { applyChange, enterText, getControl, pressButtons, pressControl, renderApp } from '@test/renderApp';

async function openRecorder(options?: LaunchOptions) {
  const app = await renderApp(options);
  await pressButtons('Open menu', 'Recordings and sounds', 'Record');
  return app;
}

describe('the Recorder', () => {
  async function recordAudio(durationMs: number) {
    const app = await openRecorder();
    await pressControl('Record');
    await app.advanceTime(durationMs);
    return app;
  }

  it('saves a named recording', async () => {
    await recordAudio(5000);

    await pressControl('Stop');
    await enterText('Name', 'Time to go');
    await pressControl('Save');

    expect(screen.getByLabelText('Time to go, 5 seconds')).toBeVisible();
  });

  it('plays the recording before it is saved', async () => {
    const { log } = await recordAudio(5000);

    await pressButtons('Stop', 'Play');

    expect(log.listAudio()).toEqual(['sound: recording-1.m4a']);
  });

  it('replaces the recording on Redo', async () => {
    const { advanceTime } = await recordAudio(5000);
    await pressControl('Stop');
    await advanceTime(1000);

    await pressControl('Redo');
    await advanceTime(2000);
    await pressControl('Stop');

    expect(screen.getByLabelText('Recorded, 2 seconds')).toBeVisible();
  });

  it('stops at 60 seconds and keeps the recording', async () => {
    await recordAudio(75_000);

    expect(screen.getByLabelText('Recorded, 1 minute')).toBeVisible();
  });

  it('asks before a recording is discarded', async () => {
    await recordAudio(5000);

    await pressButtons('Stop', 'Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('cannot save without a recording', async () => {
    await openRecorder();

    await pressControl('Save');

    expect(screen.getByText('Record something first')).toBeOnTheScreen();
  });
});

describe('without microphone access', () => {
  async function pressRecordWithoutAccess() {
    const app = await openRecorder({ prepareDevice: ({ recorder }) => (recorder.isPermitted = false) });
    await pressControl('Record');
    return app;
  }

  it('shows the message', async () => {
    await pressRecordWithoutAccess();

    expect(screen.getByText('Microphone access needed to record')).toBeVisible();
  });

  it('links to the system settings', async () => {
    const { device } = await pressRecordWithoutAccess();

    await pressControl('Open settings');

    expect(device.systemSettings.openedPages).toEqual(['app']);
  });

  it('offers Record again on return with access granted', async () => {
    const { device } = await pressRecordWithoutAccess();
    device.recorder.isPermitted = true;

    await applyChange(() => device.lifecycle.setForeground(true));

    expect(getControl('Record')).toBeEnabled();
  });
});
