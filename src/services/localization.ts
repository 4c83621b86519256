import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLocalizer, type Localizer, type LocalizerOptions } from '@/i18n/localizer';
import { matchLocale } from '@/models/locale';

import type { DeviceServices } from './device';
import type { Stores } from './storage/stores';

/** The interface language in use. Its catalog is evaluated on first use, after the settings have loaded. */
export class Localization {
  readonly options: StoreApi<LocalizerOptions>;
  private localizer: Localizer | null = null;

  constructor(
    private readonly device: DeviceServices,
    private readonly stores: Stores,
  ) {
    this.options = createStore<LocalizerOptions>(() => this.readOptions());
  }

  getLocalizer(): Localizer {
    this.localizer ??= createLocalizer(this.options.getState(), this.device.clock);
    return this.localizer;
  }

  /** Applies a change of the settings or of the device's language. */
  refreshOptions(): void {
    const options = this.readOptions();
    const { locale, hour24 } = this.options.getState();
    if (options.locale === locale && options.hour24 === hour24) return;
    this.localizer = null;
    this.options.setState(options);
  }

  private readOptions(): LocalizerOptions {
    const { interfaceLanguage, hour24 } = this.stores.settings.getValue();
    const locale =
      interfaceLanguage === 'system'
        ? matchLocale(this.device.getPreferences().languageTags)
        : interfaceLanguage;
    return { locale, hour24 };
  }
}
