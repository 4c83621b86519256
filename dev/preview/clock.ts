import type { BootReference } from '@/models/run';
import { JavaScriptClock } from '@/platform/expo/clock';
import { lifecycle } from '@/platform/expo/lifecycle';

import type { Conditions } from './conditions';

/** Loading the preview with another `bootCount` simulates a reboot. */
export class PreviewClock extends JavaScriptClock {
  constructor(private readonly conditions: Conditions) {
    super(lifecycle);
  }

  override getBootReference(): BootReference | null {
    const { device, bootCount } = this.conditions;
    return device === 'android' ? { bootCount, bootedAt: 0 } : null;
  }
}
