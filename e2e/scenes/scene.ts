import type { FakeDevice } from '@test/fakes/fakeDevice';

import type { PreviewPage } from '../support/previewPage';

/** One screen in one state. */
export interface Scene {
  /** Defaults to a fresh install. */
  createState?(): Promise<{ device: FakeDevice }>;
  /** A query string of simulated device conditions. */
  conditions?: string;
  isLandscape?: boolean;
  openScene?(preview: PreviewPage): Promise<void>;
}
