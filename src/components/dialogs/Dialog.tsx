import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { GUTTER, usePalette } from '@/theme/theme';

import { Button } from '../controls/Button';
import { Title } from '../layouts/Heading';
import { layoutStyles } from '../layouts/layoutStyles';
import { ModalLayer } from './ModalLayer';

const ENTERING_ANIMATION = FadeIn.duration(120);

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. Keep text input state in a child: state from outside reaches a portal one render late. */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);

  return (
    <ModalLayer label={title} initialFocusRef={titleRef} onRequestClose={onClose}>
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.surface,
            {
              backgroundColor: palette.surface,
              borderColor: palette.dialogBorder,
              marginTop: insets.top + GUTTER,
              marginBottom: insets.bottom + GUTTER,
            },
          ]}
        >
          <Title title={title} viewRef={titleRef} style={styles.title} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/** The scrolling part of a dialog. Rows bring their own padding. */
export function DialogContent({
  hasRows,
  children,
}: {
  hasRows?: boolean;
  children: ReactNode;
}): ReactElement {
  const palette = usePalette();
  const { isStacked } = useLayout();
  return (
    <ScrollView
      tabIndex={hasRows ? undefined : 0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={[
        styles.scroll,
        (hasRows || isStacked) && styles.dividers,
        { borderColor: palette.outlineVariant },
      ]}
      contentContainerStyle={hasRows ? styles.rows : styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface DialogActionsProps {
  cancelLabel?: string | null;
  onCancel(): void;
  confirmLabel?: string;
  onConfirm?(): void;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function DialogActions({
  cancelLabel,
  onCancel,
  confirmLabel,
  onConfirm,
  isDestructive,
  disabled,
}: DialogActionsProps): ReactElement {
  const { t } = useLocalizer();
  const buttonStyle = useLayout().isStacked && layoutStyles.grow;
  return (
    <View style={styles.actions}>
      {cancelLabel !== null && (
        <Button
          mode="text"
          label={cancelLabel ?? t('actions.cancel')}
          disabled={disabled}
          onPress={onCancel}
          style={buttonStyle}
        />
      )}
      {confirmLabel && onConfirm && (
        <Button
          mode={isDestructive ? 'outlined' : 'filled'}
          color={isDestructive ? 'error' : undefined}
          label={confirmLabel}
          disabled={disabled}
          onPress={onConfirm}
          style={[styles.confirm, buttonStyle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: GUTTER },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderWidth: 1,
    borderRadius: 24,
    overflow: 'hidden',
  },
  title: { paddingHorizontal: 20, paddingTop: 20, paddingBottom: 8 },
  scroll: { flexGrow: 0 },
  dividers: { marginTop: 8, borderTopWidth: 1, borderBottomWidth: 1 },
  rows: { padding: 4 },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 12,
    paddingBottom: GUTTER,
  },
  confirm: { minWidth: 96 },
});
