import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { periodSchema } from '@/models/period';
import { toLocalTime } from '@/scheduling/localTime';
import type { QuickTimerRequest } from '@/scheduling/quickTimers';

import { ChoiceGroup } from '../controls/ChoiceGroup';
import { DialogActions, DialogContent } from '../dialogs/Dialog';
import { DateTimeField } from '../forms/DateTimeField';
import { DurationField } from '../forms/NumberFields';
import { type DurationInput, parseDurationSec } from '../forms/numberInput';
import { OptionField } from '../forms/SelectField';
import { type ParseResult, useField, useValidatedForm } from '../forms/useValidatedForm';

const FREQUENCIES_SEC = [60, 300, 600, 900, 1800, 3600];

interface QuickTimerFormProps {
  onStart(request: QuickTimerRequest): void;
  onCancel(): void;
}

function parseDurationForm({ duration }: { duration: DurationInput }): ParseResult<QuickTimerRequest> {
  const durationSec = parseDurationSec(duration);
  if (periodSchema.shape.durationSec.safeParse(durationSec).success) {
    return { success: true, data: { type: 'duration', durationSec } };
  }
  const message = Number.isNaN(durationSec) ? 'wholeNumberRequired' : 'durationOutOfRange';
  return { success: false, error: { issues: [{ path: ['duration'], message }] } };
}

export function DurationTimerForm({ onStart, onCancel }: QuickTimerFormProps): ReactElement {
  const { t } = useLocalizer();
  const { form, createSubmitHandler } = useValidatedForm(
    { duration: { hours: '0', minutes: '15', seconds: '0' } },
    parseDurationForm,
  );
  const durationField = useField(form.control, 'duration');
  return (
    <>
      <DialogContent>
        <DurationField {...durationField} />
      </DialogContent>
      <DialogActions
        confirmLabel={t('actions.start')}
        onConfirm={createSubmitHandler(onStart)}
        onCancel={onCancel}
      />
    </>
  );
}

export function SinceTimerForm({ onStart, onCancel }: QuickTimerFormProps): ReactElement {
  const { clock } = useServices().device;
  const { t, formatter } = useLocalizer();
  const [time, setTime] = useState<string | null>(null);
  const [frequencySec, setFrequencySec] = useState(300);
  return (
    <>
      <DialogContent>
        <ChoiceGroup
          label={t('quickStart.countFrom')}
          appearance="segments"
          options={(['now', 'earlier'] as const).map((value) => ({ value, label: t(`quickStart.${value}`) }))}
          value={time === null ? 'now' : 'earlier'}
          onChange={(origin) =>
            setTime(origin === 'now' ? null : (time ?? toLocalTime(clock.getNow(), clock).time))
          }
        />
        {time !== null && (
          <DateTimeField mode="time" label={t('quickStart.countFrom')} value={time} onChange={setTime} />
        )}
        <OptionField
          label={t('quickStart.frequency')}
          options={FREQUENCIES_SEC.map((value) => ({ value, label: formatter.formatFrequency(value) }))}
          value={frequencySec}
          onChange={setFrequencySec}
        />
      </DialogContent>
      <DialogActions
        confirmLabel={t('actions.start')}
        onConfirm={() => onStart({ type: 'since', time, frequencySec })}
        onCancel={onCancel}
      />
    </>
  );
}
