import { createStore } from 'zustand/vanilla';

import type { ScreenReader } from './screenReader';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a notice, which has only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface SnackbarMessage {
  text: string;
  /** An error or warning stays longer. */
  severity: 'info' | 'warning';
}

export type SnackbarEdge = 'bottom' | 'left';

interface OverlayState {
  message: SnackbarMessage | null;
  /** The space of the bottom bar and of the permanent drawer, which the snackbar must not cover. */
  snackbarInsets: Record<SnackbarEdge, number>;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** The open modal layers, the topmost last. */
  modalIds: string[];
}

/** What is shown above the screens: the one snackbar, the confirmation dialog and other modal layers. */
export class Overlays {
  readonly state = createStore<OverlayState>(() => ({
    message: null,
    snackbarInsets: { bottom: 0, left: 0 },
    confirmation: null,
    modalIds: [],
  }));

  constructor(private readonly screenReader: ScreenReader) {}

  showMessage(text: string, severity: SnackbarMessage['severity'] = 'info'): void {
    this.state.setState({ message: { text, severity } });
    this.screenReader.announceText(text);
  }

  hideMessage(): void {
    this.state.setState({ message: null });
  }

  setSnackbarInset(edge: SnackbarEdge, insetDp: number): void {
    this.state.setState(({ snackbarInsets }) => ({ snackbarInsets: { ...snackbarInsets, [edge]: insetDp } }));
  }

  requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    this.state.getState().confirmation?.resolve(false);
    return new Promise((resolvePromise) => {
      const resolve = (isConfirmed: boolean): void => {
        this.state.setState({ confirmation: null });
        resolvePromise(isConfirmed);
      };
      this.state.setState({ confirmation: { ...confirmation, resolve } });
    });
  }

  /** Returns a function that removes the layer again. */
  pushModal(modalId: string): () => void {
    this.state.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      this.state.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
  }
}
