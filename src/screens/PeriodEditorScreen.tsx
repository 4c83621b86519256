import { type ReactElement, useEffect } from 'react';

import { FormActions } from '@/components/forms/FormActions';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { ScrollScreen } from '@/components/layouts/Screen';
import { PeriodFields } from '@/components/periodEditor/PeriodFields';
import { parsePeriod, toFormValues, toPeriod } from '@/components/periodEditor/periodForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { StackScreenProps } from '@/navigation/routes';

export function PeriodEditorScreen({ route, navigation }: StackScreenProps<'PeriodEditor'>): ReactElement {
  const { draft, recording } = route.params;
  const { t } = useLocalizer();
  const { form, createSubmitHandler } = useValidatedForm(toFormValues(draft.period), (values) =>
    parsePeriod(toPeriod(values, draft.period)),
  );
  const { setValue, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    if (recording) setValue(recording.fieldName, recording.soundId, { shouldDirty: true });
  }, [recording, setValue]);

  const handleSave = createSubmitHandler((editedPeriod) => {
    releaseGuard();
    navigation.popTo('ScheduleEditor', { source: draft.source, editedPeriod });
  });

  return (
    <ScrollScreen
      title={t('run.periodOf', { number: draft.periodIndex + 1, total: draft.periodCount })}
      leading="back"
      footer={<FormActions onSave={handleSave} />}
    >
      <PeriodFields form={form} draft={draft} />
    </ScrollScreen>
  );
}
