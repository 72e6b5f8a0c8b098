import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { Txt } from '@/frontend/components/common/Txt';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import {
  NewPasswordField,
  PasswordField,
} from '@/frontend/screens/auth/components/CredentialFields';
import type { Closable } from './Closable';

export function PasswordSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const change = useCallForm('changePassword', {
    schema: calls.changePassword.body,
    defaults: { current: '', password: '' },
    toInput: (body) => ({ body }),
    fieldFor: { wrong_credentials: 'current' },
    refreshes: [],
    onDone() {
      onClose();
      snack(t('settings.password.changed'));
    },
  });
  const { control, form, submit } = change;

  return (
    <Sheet open title={t('settings.password.title')} dirty={change.dirty} onClose={onClose}>
      <Txt color="inkSoft">{t('settings.password.detail')}</Txt>
      <PasswordField
        control={control}
        name="current"
        label={t('settings.password.current')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FailureBanner of={change} />
      <Button label={t('common.save')} busy={change.busy} onPress={submit} />
    </Sheet>
  );
}
