import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/theme';

import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { RowContent, rowStyles } from '../lists/ListRow';
import { Dialog, DialogActions, DialogContent } from './Dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  /** The language of `label`, where it differs from the interface language. */
  language?: string;
  trailing?: ReactNode;
}

export interface OptionProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function getSelectedLabel<Value>({ options, value }: OptionProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

export function OptionDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionProps<Value> & { onClose(): void; children?: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <Dialog title={label} onClose={onClose}>
      <DialogContent hasRows>
        {children}
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={option.label}
              accessibilityLanguage={option.language}
              aria-checked={isSelected}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
              style={[rowStyles.row, styles.option, isSelected && { backgroundColor: palette.activeSurface }]}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? palette.primary : palette.outline}
              />
              <RowContent title={option.label} />
              {option.trailing}
            </Touchable>
          );
        })}
      </DialogContent>
      <DialogActions onCancel={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, borderRadius: 12 },
});
