import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';
import { MAX_CONTENT_WIDTH } from '@/theme/theme';

import { Text } from '../controls/Text';
import { Dialog, DialogActions, DialogContent } from './Dialog';

const MESSAGE_DURATIONS_MS = { info: 3000, warning: 10_000 };

/** Renders the app's one confirmation dialog and one snackbar. */
export function OverlayHost(): ReactElement {
  const { overlays } = useAppContext();
  const confirmation = useStore(overlays.state, (state) => state.confirmation);
  const message = useStore(overlays.state, (state) => state.message);
  const { bottom, left } = useStore(overlays.state, (state) => state.snackbarInsets);
  const insets = useSafeAreaInsets();

  return (
    <>
      {confirmation && (
        <Dialog title={confirmation.title} onClose={() => confirmation.resolve(false)}>
          <DialogContent>
            <Text color="onSurfaceVariant">{confirmation.message}</Text>
          </DialogContent>
          <DialogActions
            cancelLabel={confirmation.cancelLabel}
            confirmLabel={confirmation.confirmLabel}
            isDestructive={confirmation.isDestructive}
            onCancel={() => confirmation.resolve(false)}
            onConfirm={() => confirmation.resolve(true)}
          />
        </Dialog>
      )}
      {message && (
        <Portal key={message.text}>
          <View style={[styles.snackbarLayer, { marginLeft: left }]}>
            <View style={styles.snackbarColumn}>
              {/* `Overlays` announces the text after the app's own speech, so this is no live region. */}
              <Snackbar
                visible
                accessibilityLiveRegion="none"
                duration={MESSAGE_DURATIONS_MS[message.severity]}
                onDismiss={() => overlays.hideMessage()}
                wrapperStyle={{ paddingBottom: Math.max(bottom, insets.bottom) }}
                style={styles.snackbar}
              >
                {message.text}
              </Snackbar>
            </View>
          </View>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snackbarLayer: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  snackbarColumn: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, pointerEvents: 'none' },
  snackbar: { marginHorizontal: 16, borderRadius: 12 },
});
