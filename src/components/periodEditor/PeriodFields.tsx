import { memo, type ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';

import { DurationField } from '../forms/NumberFields';
import { TextField } from '../forms/TextField';
import { useField } from '../forms/useValidatedForm';
import { AnnouncementSection } from './AnnouncementSection';
import { FinishSection } from './FinishSection';
import type { PeriodFormProps } from './periodForm';

function LabelAndDuration({ form: { control } }: PeriodFormProps): ReactElement {
  const { t } = useLocalizer();
  const label = useField(control, 'label');
  const duration = useField(control, 'durationSec');
  return (
    <>
      <TextField {...label} label={t('periodEditor.label')} />
      <DurationField {...duration} />
    </>
  );
}

/** Each section subscribes to its own values, so a keystroke renders only the sections that show it. */
export const PeriodFields = memo(function PeriodFields(props: PeriodFormProps): ReactElement {
  return (
    <>
      <LabelAndDuration {...props} />
      <AnnouncementSection {...props} />
      <FinishSection {...props} />
    </>
  );
});
