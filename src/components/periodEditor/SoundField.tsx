import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSoundCreation } from '@/hooks/useSoundCreation';
import { type ListedSound, useSounds } from '@/hooks/useSounds';
import { findBuiltInSound } from '@/models/builtInSounds';
import type { SoundFieldName } from '@/navigation/routes';
import { GUTTER } from '@/theme/theme';

import { getSelectedLabel, type Option, OptionDialog } from '../dialogs/OptionDialog';
import { SelectField } from '../forms/SelectField';
import { useField } from '../forms/useValidatedForm';
import { SoundCreationButtons } from '../sounds/SoundCreationButtons';
import type { PeriodFormProps } from './periodForm';

interface SoundFieldProps extends PeriodFormProps {
  name: SoundFieldName;
  label: string;
  /** The built-in sounds that are offered after the user's own. */
  builtInKinds?: ListedSound['kind'][];
  emptyLabel?: string;
}

export function SoundField({
  form,
  draft,
  name,
  label,
  builtInKinds = [],
  emptyLabel,
}: SoundFieldProps): ReactElement {
  const { audio } = useServices();
  const { t } = useLocalizer();
  const { value, onChange, error, focusRef } = useField(form.control, name);
  const creation = useSoundCreation({ draft, fieldName: name }, (sound) => onChange(sound.id));
  const sounds = useSounds().filter(
    ({ kind }) => kind === 'record' || kind === 'imported' || builtInKinds.includes(kind),
  );

  const options: Option<string | null>[] = [
    { value: null, label: emptyLabel ?? t('sounds.none') },
    ...sounds.map((sound) => ({ value: sound.id, label: sound.name })),
  ];
  const selectSound = (soundId: string | null): void => {
    onChange(soundId);
    if (soundId !== null && findBuiltInSound(soundId)) void audio.previewSound(soundId);
  };
  const optionProps = { label, options, value, onChange: selectSound };
  // A field that needs one of the user's own sounds offers to create it without opening the list.
  const hasInlineButtons = builtInKinds.length === 0;

  return (
    <>
      <SelectField
        label={label}
        valueText={getSelectedLabel(optionProps) || t('sounds.missing')}
        icon="music-note"
        error={error}
        focusRef={focusRef}
        renderPicker={(closePicker) => (
          <OptionDialog {...optionProps} onClose={closePicker}>
            <View style={styles.dialogButtons}>
              <SoundCreationButtons {...creation} onBeforePress={closePicker} />
            </View>
          </OptionDialog>
        )}
      />
      {hasInlineButtons && <SoundCreationButtons {...creation} />}
    </>
  );
}

const styles = StyleSheet.create({
  dialogButtons: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
