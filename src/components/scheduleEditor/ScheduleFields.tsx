import { memo, type ReactElement } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';

import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_ROUND_COUNT } from '@/models/limits';
import type { Schedule, ScheduleKind } from '@/models/schedule';
import type { ScheduleSource } from '@/navigation/routes';

import { Stepper } from '../controls/Stepper';
import { TextField } from '../forms/TextField';
import { useField } from '../forms/useValidatedForm';
import { Card } from '../layouts/Card';
import { PeriodsField } from './PeriodsField';
import { WhenSection } from './WhenSection';

function NameField({ control }: { control: Control<Schedule> }): ReactElement {
  const { t } = useLocalizer();
  const field = useField(control, 'name');
  return <TextField {...field} label={t('fields.name')} />;
}

function RoundsField({ control }: { control: Control<Schedule> }): ReactElement {
  const { t } = useLocalizer();
  const { value, onChange } = useField(control, 'roundCount');
  return (
    <Card>
      <Stepper
        icon="repeat"
        label={t('scheduleEditor.rounds')}
        value={value}
        valueText={t('card.roundCount', { count: value })}
        minimum={1}
        maximum={MAX_ROUND_COUNT}
        onChange={onChange}
      />
    </Card>
  );
}

interface ScheduleFieldsProps {
  form: UseFormReturn<Schedule>;
  source: ScheduleSource;
  kind: ScheduleKind;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export const ScheduleFields = memo(function ScheduleFields({
  form,
  source,
  kind,
}: ScheduleFieldsProps): ReactElement {
  return (
    <>
      <NameField control={form.control} />
      {kind === 'planned' && <WhenSection control={form.control} getDraft={form.getValues} />}
      <PeriodsField form={form} source={source} />
      {kind === 'manual' && <RoundsField control={form.control} />}
    </>
  );
});
