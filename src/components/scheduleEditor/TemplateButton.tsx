import { type ReactElement, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { TEMPLATE_IDS, type TemplateId } from '@/i18n/templates';
import type { ScheduleKind } from '@/models/schedule';

import { Button } from '../controls/Button';
import { Dialog, DialogActions, DialogContent } from '../dialogs/Dialog';
import { TemplateRow } from '../lists/TemplateRow';

export function TemplateButton({
  kind,
  onSelect,
}: {
  kind: ScheduleKind;
  onSelect(templateId: TemplateId): void;
}): ReactElement {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const selectTemplate = (templateId: TemplateId): void => {
    closeDialog();
    onSelect(templateId);
  };

  return (
    <>
      <Button
        mode="text"
        icon="auto-fix"
        label={t('scheduleEditor.useTemplate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={t('scheduleEditor.useTemplate')} onClose={closeDialog}>
          <DialogContent hasRows>
            {TEMPLATE_IDS[kind].map((templateId) => (
              <TemplateRow
                key={templateId}
                templateId={templateId}
                onPress={() => selectTemplate(templateId)}
              />
            ))}
          </DialogContent>
          <DialogActions onCancel={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
