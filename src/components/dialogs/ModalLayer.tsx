import { type ReactElement, type ReactNode, type RefObject, useEffect, useId } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';

interface ModalLayerProps {
  label: string;
  /** The view that receives the screen reader's focus. */
  initialFocusRef: RefObject<View | null>;
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Covers the app, and hides everything below it from screen readers, while it is mounted. It is not a
 * native modal, because iOS cannot present one, such as an alarm, over another.
 */
export function ModalLayer({
  label,
  initialFocusRef,
  onRequestClose,
  children,
}: ModalLayerProps): ReactElement {
  const { overlays, screenReader } = useAppContext();
  const modalId = useId();
  const isCovered = useStore(
    overlays.state,
    ({ modalIds }) => modalIds.includes(modalId) && modalIds.at(-1) !== modalId,
  );

  useEffect(() => overlays.pushModal(modalId), [overlays, modalId]);
  useEffect(() => {
    const restoreFocus = screenReader.saveFocus();
    Keyboard.dismiss();
    screenReader.requestFocus(initialFocusRef);
    return restoreFocus;
  }, [screenReader, initialFocusRef]);
  useEffect(() => {
    if (isCovered || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isCovered, onRequestClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
