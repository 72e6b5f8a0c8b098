import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { useGo } from '@/frontend/navigation/routes';
import type { SignIn } from '../hooks/useSignIn';
import { EmailField, PasswordField } from './CredentialFields';

interface SignInFormProps {
  signIn: SignIn;
  /** Shown above the button. */
  children: ReactNode;
}

export function SignInForm({ signIn, children }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { control, form, submit, busy } = signIn;
  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {children}
      <FailureBanner of={signIn} />
      <Button label={t('auth.signIn')} busy={busy} onPress={submit} />
      <Button kind="quiet" label={t('auth.forgot')} onPress={() => go.navigate('ForgotPassword')} />
    </>
  );
}
