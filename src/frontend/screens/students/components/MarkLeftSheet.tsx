import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Student } from '@/contract/calls/people';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useAction } from '@/frontend/hooks/useAction';
import { useGo } from '@/frontend/navigation/routes';
import type { Closable } from '@/frontend/screens/settings/components/Closable';

export function MarkLeftSheet({
  student: { id, nickname },
  onClose,
}: Closable & { student: Student }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const snack = useSnack();
  const mark = useAction('markStudentLeft', {
    onDone() {
      snack(t('students.left.done', { nickname }));
      onClose();
      go.goBack();
    },
  });
  return (
    <ConfirmSheet
      open
      danger
      title={t('students.left.question', { nickname })}
      message={t('students.left.detail')}
      confirmLabel={t('students.left.title')}
      busy={mark.busy}
      error={mark.error}
      onConfirm={() => mark.run({ params: { userId: id } })}
      onClose={onClose}
    />
  );
}
