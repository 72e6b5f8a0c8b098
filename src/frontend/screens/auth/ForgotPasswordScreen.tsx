import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { startSession } from '@/frontend/application/session';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { FormField } from '@/frontend/components/common/FormField';
import { Txt } from '@/frontend/components/common/Txt';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useGo } from '@/frontend/navigation/routes';
import { EmailField, NewPasswordField } from './components/CredentialFields';
import { StayChoice } from './components/StayChoice';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const [stay, setStay] = useState(false);
  const reset = useCallForm('resetPassword', {
    schema: calls.resetPassword.body,
    defaults: { email: '', code: '', password: '' },
    toInput: (body) => ({ body }),
    onDone: (answer) => startSession(answer, stay),
  });
  const { control, form, submit, busy } = reset;

  return (
    <EntryPage
      title={t('auth.reset.title')}
      detail={t('auth.reset.detail')}
      onBack={() => go.goBack()}
    >
      <FrostedCard>
        <EmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <FormField
          control={control}
          name="code"
          label={t('auth.reset.code')}
          hint={t('auth.reset.codeHint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.newPassword')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <StayChoice stay={stay} onChange={setStay} />
        <FailureBanner of={reset} />
        <Button label={t('auth.reset.submit')} busy={busy} onPress={submit} />
      </FrostedCard>
      <Txt size="small" color="inkSoft" center>
        {t('auth.reset.operator')}
      </Txt>
    </EntryPage>
  );
}
