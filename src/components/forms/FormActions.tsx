import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePalette } from '@/theme/theme';

import { Button } from '../controls/Button';
import { layoutStyles } from '../layouts/layoutStyles';
import { SnackbarAnchor } from '../layouts/SnackbarAnchor';

/** Cancel and Save, as the footer of an editor screen. */
export function FormActions({ isSaving, onSave }: { isSaving: boolean; onSave(): void }): ReactElement {
  const { t } = useLocalizer();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <SnackbarAnchor
      style={[
        styles.footer,
        {
          backgroundColor: palette.surface,
          borderColor: palette.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={[layoutStyles.content, styles.buttons]}>
        <View style={layoutStyles.buttonRow}>
          <Button mode="outlined" label={t('actions.cancel')} onPress={goBack} style={styles.button} />
          <Button label={t('actions.save')} isBusy={isSaving} onPress={onSave} style={styles.button} />
        </View>
      </View>
    </SnackbarAnchor>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  buttons: { paddingVertical: 12 },
  button: { flexGrow: 1, minWidth: '48%' },
});
