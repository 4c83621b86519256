import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/theme';

import { IconCircle, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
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
});
