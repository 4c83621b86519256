import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPOKEN_MODES } from '@/models/period';

import { ChoiceGroup } from '../controls/ChoiceGroup';
import { IntervalField } from '../forms/NumberFields';
import { FormSection } from '../forms/Outline';
import { TextField } from '../forms/TextField';
import { useField } from '../forms/useValidatedForm';
import type { PeriodFormProps } from './periodForm';
import { PeriodPreview } from './PeriodPreview';
import { SoundField } from './SoundField';

export function AnnouncementSection({ form, draft }: PeriodFormProps): ReactElement {
  const { t } = useLocalizer();
  const { control } = form;
  const mode = useField(control, 'mode');
  const message = useField(control, 'message');
  const frequency = useField(control, 'frequencySec');

  return (
    <FormSection title={t('periodEditor.whatToSay')}>
      <ChoiceGroup
        label={t('periodEditor.whatToSay')}
        appearance="chips"
        options={SPOKEN_MODES.map((value) => ({ value, label: t(`periodEditor.modes.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'message' && (
        <TextField {...message} type="paragraph" label={t('periodEditor.message')} />
      )}
      {mode.value === 'record' && (
        <SoundField form={form} draft={draft} name="recordId" label={t('periodEditor.recording')} />
      )}
      <IntervalField {...frequency} label={t('periodEditor.every')} unitLabel={t('periodEditor.unit')} />
      <SoundField
        form={form}
        draft={draft}
        name="preSoundId"
        label={t('periodEditor.preSound')}
        builtInKinds={['chime']}
      />
      <PeriodPreview form={form} draft={draft} />
    </FormSection>
  );
}
