import { type ReactElement, useEffect } from 'react';

import { FormActions } from '@/components/forms/FormActions';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { PeriodFields } from '@/components/periodEditor/PeriodFields';
import { parsePeriod, toFormValues, toPeriod } from '@/components/periodEditor/periodForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { StackScreenProps } from '@/navigation/routes';

function PeriodForm({ route, navigation }: StackScreenProps<'PeriodEditor'>): ReactElement {
  const { draft, recording } = route.params;
  const { form, isSubmitting, createSubmitHandler } = useValidatedForm(toFormValues(draft.period), (values) =>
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
    <ScrollContent footer={<FormActions isSaving={isSubmitting} onSave={handleSave} />}>
      <PeriodFields form={form} draft={draft} />
    </ScrollContent>
  );
}

export function PeriodEditorScreen(props: StackScreenProps<'PeriodEditor'>): ReactElement {
  const { period, periodIndex, periodCount } = props.route.params.draft;
  const { t } = useLocalizer();
  return (
    <Screen title={t('run.periodOf', { number: periodIndex + 1, total: periodCount })} leading="back">
      <PeriodForm key={period.id} {...props} />
    </Screen>
  );
}
