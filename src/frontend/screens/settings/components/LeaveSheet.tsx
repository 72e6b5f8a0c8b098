import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendBeforeSignOut } from '@/frontend/application/signOut';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useAction } from '@/frontend/hooks/useAction';
import { useMe } from '@/frontend/hooks/useMe';
import type { Closable } from './Closable';

/** Leaves the school, or for a pending teacher, withdraws the request to join it. */
export function LeaveSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { role, status } = useMe();
  const leave = useAction('leaveSchool');
  const [unsent, setUnsent] = useState(false);
  const pending = status === 'pending';

  // A check that arrived after its student had left would earn nothing.
  const confirm = async (): Promise<void> => {
    const waiting = (await sendBeforeSignOut()) !== null;
    setUnsent(waiting);
    if (!waiting) await leave.run({});
  };

  return (
    <ConfirmSheet
      open
      danger
      title={t(pending ? 'join.waiting.withdrawTitle' : 'settings.leave.question')}
      message={t(
        pending
          ? 'join.waiting.withdrawDetail'
          : `settings.leave.${role === 'student' ? 'student' : 'staff'}`,
      )}
      confirmLabel={t(pending ? 'join.waiting.withdraw' : 'settings.leave.title')}
      busy={leave.busy}
      error={unsent ? t('settings.leave.queued') : leave.error}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
