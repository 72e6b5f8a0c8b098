import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendBeforeSignOut, signOut, type UnsentChecks } from '@/frontend/application/signOut';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useFormats } from '@/frontend/i18n/format';
import type { Closable } from './Closable';

export function SignOutSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [sending, setSending] = useState(false);
  const [unsent, setUnsent] = useState<UnsentChecks | null>(null);

  const confirm = async (): Promise<void> => {
    setSending(true);
    const left = await sendBeforeSignOut();
    setSending(false);
    if (left) setUnsent(left);
    else signOut();
  };

  const step = unsent
    ? {
        title: t('settings.signOut.queuedTitle'),
        message: t('settings.signOut.queued', { day: formats.dayLong(unsent.signInBy) }),
        confirmLabel: t('settings.signOut.anyway'),
        danger: true,
        onConfirm: signOut,
      }
    : {
        title: t('settings.signOut.question'),
        message: t('settings.signOut.detail'),
        confirmLabel: t('settings.signOut.title'),
        onConfirm: confirm,
      };

  // A new sheet for the warning, so that a double tap cannot pass it unseen.
  return <ConfirmSheet key={step.title} open busy={sending} onClose={onClose} {...step} />;
}
