import { createStore } from 'zustand/vanilla';

import type { Stores } from '../storage/stores';

interface TranscriptState {
  lastText: string | null;
  lastTextByRunId: Record<string, string | undefined>;
}

/** The latest announcements, for display. */
export class Transcript {
  readonly state = createStore<TranscriptState>(() => ({ lastText: null, lastTextByRunId: {} }));

  constructor(private readonly stores: Stores) {}

  /** Returns `text`. The texts of ended runs are dropped. */
  storeText(text: string | null, runId?: string): string | null {
    if (text === null) return null;
    const previousTexts = this.state.getState().lastTextByRunId;
    const entries = this.stores.runs
      .getValue()
      .runs.map(({ id }) => [id, id === runId ? text : previousTexts[id]]);
    this.state.setState({ lastText: text, lastTextByRunId: Object.fromEntries(entries) });
    return text;
  }
}
