import { screen } from '@testing-library/react-native';
import { parseBerlinTime } from '@test/builders';
import { getControl, pressButtons, pressControl, renderApp, selectOption } from '@test/renderApp';

describe('check 9: language', () => {
  async function testGermanVoice() {
    const app = await renderApp();
    await pressControl('Settings');
    await selectOption('Spoken language', 'Deutsch');
    await pressControl('Test voice');
    return app;
  }

  it('speaks a German sample', async () => {
    const { speaker } = await testGermanVoice();

    expect(speaker.spokenTexts).toEqual(['So werden die Ansagen klingen.']);
  });

  it('passes a German voice to the speaker', async () => {
    const { speaker } = await testGermanVoice();

    expect(speaker.lastOptions).toMatchObject({ language: 'de-DE', voiceId: 'voice-de-DE' });
  });
});

describe('check 10: missing voice data', () => {
  it('shows the message and an install button', async () => {
    const { speaker } = await renderApp();
    speaker.voices = [];

    await pressButtons('Settings', 'Test voice');

    expect(screen.getByText('Voice data missing for this language')).toBeVisible();
    expect(getControl('Install')).toBeVisible();
  });
});

describe('check 11: landscape display', () => {
  async function openClockDisplay() {
    const app = await renderApp({ now: parseBerlinTime('13:05:41.600') });
    await pressControl('Clock display');
    return app;
  }

  it('switches the display to clock mode', async () => {
    const { device } = await openClockDisplay();

    expect(device.display.isInClockMode).toBe(true);
  });

  it.each([
    [399, '41'],
    [400, '42'],
    [1400, '43'],
  ])('after %d ms shows second %s', async (durationMs, expectedSecond) => {
    const { advanceTime } = await openClockDisplay();

    await advanceTime(durationMs);

    expect(getControl('13:05')).toHaveTextContent(`13:05${expectedSecond}`);
  });

  it('speaks the time on a tap', async () => {
    const { speaker } = await openClockDisplay();

    await pressControl('13:05');

    expect(speaker.spokenTexts).toEqual(['It is 13 oh 5']);
  });
});
