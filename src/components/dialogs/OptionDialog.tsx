import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRowLimit } from '@/hooks/useRowLimit';
import { usePalette } from '@/theme/theme';

import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { RowContent, rowStyles } from '../lists/ListRow';
import { Dialog, DialogActions, DialogContent } from './Dialog';

/** The rows that can be visible when the dialog opens. A list of sounds has over 100. */
const INITIAL_ROW_COUNT = 16;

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

interface OptionDialogProps<Value> extends OptionProps<Value> {
  onClose(): void;
  /** Shown above the options. */
  children?: ReactNode;
}

function OptionList<Value>({
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionDialogProps<Value>): ReactElement {
  const palette = usePalette();
  const rowLimit = useRowLimit(INITIAL_ROW_COUNT);
  return (
    <DialogContent hasRows>
      {children}
      {options.slice(0, rowLimit).map((option) => {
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
  );
}

export function OptionDialog<Value>(props: OptionDialogProps<Value>): ReactElement {
  return (
    <Dialog title={props.label} onClose={props.onClose}>
      <OptionList {...props} />
      <DialogActions onCancel={props.onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 52, borderRadius: 12 },
});
