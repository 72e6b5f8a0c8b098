import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { forgetDeletedAccount } from '@/frontend/application/signOut';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import { PasswordField } from '@/frontend/screens/auth/components/CredentialFields';
import type { Closable } from './Closable';

export function DeleteAccountSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const { role } = useMe();
  const remove = useCallForm('deleteAccount', {
    schema: calls.deleteAccount.body,
    defaults: { password: '' },
    toInput: (body) => ({ body }),
    fieldFor: { wrong_credentials: 'password' },
    refreshes: [],
    onDone() {
      forgetDeletedAccount();
      snack(t('settings.remove.done'));
    },
  });

  return (
    <ConfirmSheet
      open
      danger
      title={t('settings.remove.question')}
      message={t(`settings.remove.${role === 'student' ? 'student' : 'staff'}`)}
      confirmLabel={t('settings.remove.confirm')}
      busy={remove.busy}
      onConfirm={remove.submit}
      onClose={onClose}
    >
      <PasswordField control={remove.control} name="password" label={t('auth.password')} />
      <FailureBanner of={remove} />
    </ConfirmSheet>
  );
}
