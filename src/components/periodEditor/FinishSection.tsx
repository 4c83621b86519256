import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useSetting } from '@/hooks/useSetting';
import { FINISH_EVENTS } from '@/models/period';
import { getPhraseBook } from '@/phrases';

import { IntervalField } from '../forms/NumberFields';
import { FormSection } from '../forms/Outline';
import { OptionField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { useField } from '../forms/useValidatedForm';
import { SwitchRow } from '../lists/ListRow';
import { hasFinishMessage, type PeriodFormProps } from './periodForm';
import { SoundField } from './SoundField';

export function FinishSection({ form, draft }: PeriodFormProps): ReactElement {
  const { control } = form;
  const { t } = useLocalizer();
  const [language] = useSetting('language');
  const label = useWatch({ control, name: 'label' });
  const { value: finishEvent, onChange: setFinishEvent } = useField(control, 'finishEvent');
  const finishMessage = useField(control, 'finishMessage');
  const snoozeDelay = useField(control, 'alarmRepeatSec');
  const finalCount = useField(control, 'hasFinalCount');
  const defaultPhrase = getPhraseBook(language).formatFinished(label.trim() || draft.scheduleName || '…');

  return (
    <FormSection title={t('periodEditor.whenItEnds')}>
      <OptionField
        label={t('periodEditor.finishEvent')}
        options={FINISH_EVENTS.map((value) => ({ value, label: t(`periodEditor.finishEvents.${value}`) }))}
        value={finishEvent}
        onChange={setFinishEvent}
      />
      {finishEvent === 'record' && (
        <SoundField
          form={form}
          draft={draft}
          name="finishRecordId"
          label={t('periodEditor.finishRecording')}
        />
      )}
      {finishEvent === 'alarm' && (
        <>
          <SoundField
            form={form}
            draft={draft}
            name="alarmSoundId"
            label={t('periodEditor.alarmSound')}
            builtInKinds={['alarm', 'chime']}
            emptyLabel={t('sounds.defaultAlarm')}
          />
          <IntervalField
            {...snoozeDelay}
            label={t('periodEditor.snoozeDelay')}
            unitLabel={t('periodEditor.snoozeUnit')}
          />
        </>
      )}
      {hasFinishMessage({ finishEvent }) && (
        <TextField
          {...finishMessage}
          label={t('periodEditor.finishMessage')}
          hint={t('periodEditor.finishMessageHint', { text: t('formats.quote', { text: defaultPhrase }) })}
        />
      )}
      <SwitchRow
        title={t('periodEditor.finalCount')}
        description={t('periodEditor.finalCountDescription')}
        isOn={finalCount.value}
        onChange={finalCount.onChange}
      />
    </FormSection>
  );
}
