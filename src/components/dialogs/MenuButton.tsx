import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLayout } from '@/hooks/useLayout';
import { GUTTER } from '@/theme/theme';

import { IconButton } from '../controls/Button';
import type { IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import type { Command } from '../controls/Touchable';
import { ListRow, rowStyles } from '../lists/ListRow';
import { Dialog, DialogActions, DialogContent } from './Dialog';

interface MenuProps {
  title: string;
  message?: string;
  commands: Command[];
}

function MenuDialog({ title, message, commands, onClose }: MenuProps & { onClose(): void }): ReactElement {
  const guardDoubleTap = useDoubleTapGuard();
  // Stacked rows have no icons to tell them apart.
  const hasDividers = useLayout().isStacked;
  return (
    <Dialog title={title} onClose={onClose}>
      <DialogContent hasRows>
        {message && (
          <Text color="onSurfaceVariant" style={styles.message}>
            {message}
          </Text>
        )}

        {commands.map(({ label, icon, isDestructive, onPress }, index) => (
          <Fragment key={label}>
            {hasDividers && index > 0 && <Divider bold style={rowStyles.divider} />}
            <ListRow
              title={label}
              icon={icon}
              iconColor={isDestructive ? 'error' : 'primary'}
              trailing={null}
              onPress={() => {
                onClose();
                guardDoubleTap(onPress);
              }}
            />
          </Fragment>
        ))}
      </DialogContent>
      <DialogActions onCancel={onClose} />
    </Dialog>
  );
}

/** An icon button that offers `commands` in a dialog, which fits any font scale and keeps the focus inside. */
export function MenuButton({
  label,
  icon = 'dots-vertical',
  iconColor,
  ...menu
}: MenuProps & { label: string; icon?: IconName; iconColor?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} iconColor={iconColor} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuDialog {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
