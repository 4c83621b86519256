import type { RefObject } from 'react';

import { findRingingAlarm } from '@/scheduling/alarms';
import type { AppServices } from '@/services/appServices';

import type { FocusableView, NativeViews } from './appContext';

/** A screen reader ignores a focus request for a view that is still appearing. */
const OUTPUT_DELAY_MS = 400;

type ViewRef = RefObject<FocusableView | null>;

/**
 * Sends focus moves and announcements to the screen reader. Those of one action are sent together, the
 * focus first, because a focus move interrupts an announcement. Both wait for the app's own audio.
 */
export class ScreenReader {
  private lastPressedRef: ViewRef | null = null;
  private pendingFocusRef: ViewRef | null = null;
  private pendingTexts: string[] = [];
  private cancelFlush: (() => void) | undefined;

  constructor(
    private readonly services: AppServices,
    private readonly nativeViews: NativeViews,
  ) {}

  announceText(text: string): void {
    if (this.pendingTexts.at(-1) !== text) this.pendingTexts.push(text);
    this.scheduleFlush();
  }

  /** The latest request wins, and a view that has unmounted by then is skipped. */
  requestFocus(viewRef: ViewRef | null): void {
    this.pendingFocusRef = viewRef;
    this.scheduleFlush();
  }

  recordPress(viewRef: ViewRef): void {
    this.lastPressedRef = viewRef;
    this.pendingFocusRef = null;
  }

  /** Returns a function that moves the focus back to the control that was pressed last. */
  saveFocus(): () => void {
    const viewRef = this.lastPressedRef;
    return () => {
      this.lastPressedRef = viewRef;
      this.requestFocus(viewRef);
    };
  }

  private scheduleFlush(): void {
    this.cancelFlush?.();
    this.cancelFlush = this.services.device.clock.startTimeout(() => this.flushOutput(), OUTPUT_DELAY_MS);
  }

  private flushOutput(): void {
    const { queue, stores, device } = this.services;
    const isAudioPlaying = queue.isBusy.getState();
    // An alarm plays until it is dismissed, so the move to Dismiss cannot wait for it.
    if (!isAudioPlaying || findRingingAlarm(stores.alarms.getValue())) {
      if (this.pendingFocusRef?.current) this.nativeViews.focusView(this.pendingFocusRef.current);
      this.pendingFocusRef = null;
    }
    if (isAudioPlaying) {
      this.cancelFlush = queue.isBusy.subscribe(() => this.scheduleFlush());
      return;
    }
    const text = this.pendingTexts.splice(0).join('. ');
    if (text && device.lifecycle.isForeground()) this.nativeViews.announceText(text);
  }
}
