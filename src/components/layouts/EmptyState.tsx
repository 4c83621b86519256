import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/theme/theme';

import { IconCircle, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Moves it toward the middle of a screen that has no other content. */
  fillsScreen?: boolean;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, fillsScreen, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, fillsScreen && !isShort && styles.lowered]}>
      <IconCircle
        name={icon}
        size={80}
        color={palette.onPrimaryContainer}
        backgroundColor={palette.primaryContainer}
      />
      <Text role="heading" variant="titleLarge" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, paddingVertical: 12 },
  lowered: { paddingTop: 160 },
});
