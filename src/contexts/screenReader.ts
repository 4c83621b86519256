import type { RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { AppServices } from '@/services/appServices';

import type { FocusableView } from './appContext';

/** A screen reader ignores a focus request for a view that is still appearing. */
const FOCUS_DELAY_MS = 400;

type ViewRef = RefObject<FocusableView | null>;

export class ScreenReader {
  private lastPressedRef: ViewRef | null = null;
  private pendingTexts: string[] = [];
  private cancelFocusRequest: (() => void) | undefined;

  constructor(
    private readonly services: AppServices,
    private readonly focusView: (view: FocusableView) => void,
  ) {}

  /** Announces `text` once the app's own audio has ended. */
  announce(text: string): void {
    this.pendingTexts.push(text);
    if (this.pendingTexts.length === 1) void this.flushAnnouncements();
  }

  /** The latest request wins, and a view that has unmounted by then is skipped. */
  requestFocus(viewRef: ViewRef | null): void {
    this.cancelFocusRequest?.();
    this.cancelFocusRequest = this.services.device.clock.startTimeout(() => {
      if (viewRef?.current) this.focusView(viewRef.current);
    }, FOCUS_DELAY_MS);
  }

  recordPress(viewRef: ViewRef): void {
    this.lastPressedRef = viewRef;
  }

  /** Returns a function that moves the focus back to the control that was pressed last. */
  saveFocus(): () => void {
    const viewRef = this.lastPressedRef;
    return () => this.requestFocus(viewRef);
  }

  private async flushAnnouncements(): Promise<void> {
    const { queue, device } = this.services;
    // The change that is being announced may be about to enqueue speech.
    await Promise.resolve();
    while (queue.isBusy.getState()) await this.waitForQueueChange();
    const text = this.pendingTexts.join('. ');
    this.pendingTexts = [];
    if (device.lifecycle.isForeground()) AccessibilityInfo.announceForAccessibility(text);
  }

  private waitForQueueChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.services.queue.isBusy.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
