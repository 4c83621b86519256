import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePalette } from '@/theme/theme';

import { Button } from '../controls/Button';
import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';

const MAX_INLINE_MESSAGE_LENGTH = 64;

interface BannerProps {
  message: string;
  /** An informational banner has its own icon. Without one, the banner is a warning. */
  infoIcon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

export function Banner({ message, infoIcon, actions = [] }: BannerProps): ReactElement {
  const palette = usePalette();
  const { isStacked, isWide } = useLayout();
  const color = infoIcon ? 'onPrimaryContainer' : 'onWarningContainer';
  const fitsBesideAction =
    isWide || (!isStacked && actions.length === 1 && message.length <= MAX_INLINE_MESSAGE_LENGTH);
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: infoIcon ? palette.infoContainer : palette.warningContainer },
      ]}
    >
      <View style={[styles.message, fitsBesideAction && styles.messageBesideAction]}>
        {!isStacked && <Icon name={infoIcon ?? 'alert-outline'} color={palette[color]} />}
        <Text variant="titleSmall" color={color}>
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Button key={label} mode="outlined" color={color} label={label} onPress={onPress} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
    borderRadius: 12,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, maxWidth: '100%' },
  messageBesideAction: { flexBasis: 170 },
  message: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: '100%',
    paddingHorizontal: 4,
  },
});
