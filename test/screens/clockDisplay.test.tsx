import { pressControl, renderApp } from '@test/renderApp';

it('restores the display on exit', async () => {
  const { device } = await renderApp();

  await pressControl('Clock display');
  await pressControl('Close');

  expect(device.display.isInClockMode).toBe(false);
});

it('saves the next theme', async () => {
  const { services } = await renderApp();

  await pressControl('Clock display');
  await pressControl('Change theme');

  expect(services.stores.settings.getValue().theme).toBe('sunset');
});
