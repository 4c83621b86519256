import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import type { ParseKeys, TFunction } from 'i18next';

type Role = Parameters<Page['getByRole']>[0];

export const SOUND_FILE_BYTES = readFileSync('assets/sounds/rising_alarm.wav');

/** Operates the browser preview by role and label. */
export class PreviewPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
    private readonly fontScale = 1,
  ) {}

  /** `conditions` is a query string of simulated device conditions. */
  async openApp(conditions = '') {
    await this.page.goto(`/?fontScale=${this.fontScale}&${conditions}`);
    await this.page.locator('[role=tablist]').waitFor();
  }

  /** Gives the browser the time, the storage and the sound files of `device`. */
  async copyState(device: FakeDevice) {
    await this.page.clock.setSystemTime(device.clock.getNow());
    await this.copyStorage(device);
  }

  async copyStorage({ storage, files }: FakeDevice) {
    await this.page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto('/blank');
    await this.page.evaluate(
      async ({ entries, uris, soundBase64 }) => {
        for (const [key, value] of entries) localStorage.setItem(key, value);
        const blob = await (await fetch(`data:audio/wav;base64,${soundBase64}`)).blob();
        const request = indexedDB.open('keyval-store');
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('keyval');
          for (const uri of uris) store.put(blob, uri);
        };
        await new Promise((resolve) => (request.onsuccess = resolve));
      },
      {
        entries: [...storage.values],
        uris: [...files.contents.keys()],
        soundBase64: SOUND_FILE_BYTES.toString('base64'),
      },
    );
  }

  /** Finds the control whose label is `name`, or begins with `name` and a comma. */
  getControl(role: Role, name: string) {
    const pattern = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s');
    return this.page.getByRole(role, { name: new RegExp(`^${pattern}($|, )`) });
  }

  async pressControl(name: string, role: Role = 'button') {
    await this.getControl(role, name).click();
  }

  /** Presses, in order, the buttons that are labelled with the translations of `keys`. */
  async pressButtons(...keys: ParseKeys[]) {
    for (const key of keys) await this.pressControl(this.t(key));
  }

  async fillField(name: string, text: string) {
    await this.getControl('textbox', name).fill(text);
  }

  async openManualTab() {
    await this.pressControl(this.t('navigation.manual'), 'tab');
  }

  async openOptions(name: string) {
    await this.pressControl(this.t('actions.optionsFor', { name }));
  }

  /** Does nothing on a tablet, where the drawer is always open. */
  async openDrawer() {
    if (await this.getControl('button', this.t('navigation.openMenu')).isVisible()) {
      await this.pressButtons('navigation.openMenu');
    }
  }

  async openDestination(destination: 'clock' | 'sounds' | 'history' | 'settings' | 'schedules') {
    await this.openDrawer();
    await this.page
      .getByRole('navigation')
      .getByRole('button', { name: this.t(`navigation.${destination}`), exact: true })
      .click();
  }

  async pickFile(buttonKey: ParseKeys, name: string, buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButtons(buttonKey);
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** Exports a backup from the Settings screen and returns its bytes. */
  async exportBackup() {
    const download = this.page.waitForEvent('download');
    await this.pressButtons('backup.export');
    return readFileSync(await (await download).path());
  }

  async waitForText(text: string | RegExp) {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }
}
