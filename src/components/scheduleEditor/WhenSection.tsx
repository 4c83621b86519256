import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/i18n/localizer';
import type { Schedule } from '@/models/schedule';
import { countDaysBetween, getNextInstantOfTime, toLocalTime } from '@/scheduling/localTime';
import { getNextStart, getSpanMs } from '@/scheduling/recurrence';
import type { Clock } from '@/services/device';

import { ChoiceGroup } from '../controls/ChoiceGroup';
import { DateTimeField } from '../forms/DateTimeField';
import { FormSection } from '../forms/Outline';
import { useField } from '../forms/useValidatedForm';
import { WeekdayField } from './WeekdayField';

/** Describes the true end of the next occurrence, which a daylight saving change can shift. */
function describeEndTime(draft: Schedule, clock: Clock, { t, formatter }: Localizer): string {
  const now = clock.getNow();
  const startAt =
    getNextStart(draft, now - getSpanMs(draft), clock) ?? getNextInstantOfTime(draft.startTime, now, clock);
  const end = toLocalTime(startAt + getSpanMs(draft), clock);
  const time = formatter.formatTime(end.time);
  const count = countDaysBetween(toLocalTime(startAt, clock).date, end.date);
  if (count > 1) return t('scheduleEditor.endsDaysLater', { time, count });
  return t(count === 1 ? 'scheduleEditor.endsNextDay' : 'scheduleEditor.endsAt', { time });
}

interface WhenSectionProps {
  control: Control<Schedule>;
  getDraft(): Schedule;
}

function StartTimeField({ control, getDraft }: WhenSectionProps): ReactElement {
  const { clock } = useServices().device;
  const localizer = useLocalizer();
  const startTime = useField(control, 'startTime');
  const periods = useWatch({ control, name: 'periods' });
  return (
    <DateTimeField
      {...startTime}
      mode="time"
      label={localizer.t('scheduleEditor.startTime')}
      detail={describeEndTime({ ...getDraft(), periods }, clock, localizer)}
    />
  );
}

export function WhenSection({ control, getDraft }: WhenSectionProps): ReactElement {
  const { clock } = useServices().device;
  const { t } = useLocalizer();
  const repeat = useField(control, 'repeat');
  const weekdays = useField(control, 'weekdays');
  const onceDate = useField(control, 'onceDate');

  const handleRepeatChange = (value: Schedule['repeat']): void => {
    if (value === 'once' && onceDate.value === null) {
      onceDate.onChange(
        toLocalTime(getNextInstantOfTime(getDraft().startTime, clock.getNow(), clock), clock).date,
      );
    }
    repeat.onChange(value);
  };

  return (
    <FormSection title={t('scheduleEditor.when')}>
      <ChoiceGroup
        label={t('scheduleEditor.repeat')}
        appearance="segments"
        options={(['weekly', 'once'] as const).map((value) => ({
          value,
          label: t(`scheduleEditor.${value}`),
        }))}
        value={repeat.value}
        onChange={handleRepeatChange}
      />
      {repeat.value === 'once' && onceDate.value !== null ? (
        <DateTimeField {...onceDate} value={onceDate.value} mode="date" label={t('scheduleEditor.date')} />
      ) : (
        <WeekdayField {...weekdays} />
      )}
      <StartTimeField control={control} getDraft={getDraft} />
    </FormSection>
  );
}
