import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import { DiscardQuestion } from '@/frontend/components/common/DiscardQuestion';
import { PillSwitch } from '@/frontend/components/common/PillSwitch';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useGo, useParams } from '@/frontend/navigation/routes';
import { useHeldExit } from '@/frontend/navigation/useHeldExit';
import { ConsentStep } from './components/ConsentStep';
import { SignInForm } from './components/SignInForm';
import { SignUpForm } from './components/SignUpForm';
import { StayChoice } from './components/StayChoice';
import { useSignIn } from './hooks/useSignIn';
import { useSignUp } from './hooks/useSignUp';

const MODES = ['signUp', 'signIn'] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const params = useParams<'Account'>();
  // In a browser these come from the address, and may be anything.
  const role = calls.signUp.body.shape.role.safeParse(params?.role).data;
  const [mode, setMode] = useState(
    MODES.find((known) => known === params?.mode) ?? (role ? 'signUp' : 'signIn'),
  );
  const [stay, setStay] = useState(false);
  // Held here, so that switching between the forms loses nothing.
  const signUp = useSignUp(role, stay);
  const signIn = useSignIn(stay);
  const exit = useHeldExit(signUp.dirty && !signUp.consenting);

  if (signUp.consenting) return <ConsentStep signUp={signUp} />;
  if (exit.asking) {
    return (
      <EntryPage title={t('common.discard.title')} onBack={exit.stay}>
        <FrostedCard>
          <DiscardQuestion onKeep={exit.stay} onDiscard={exit.leave} />
        </FrostedCard>
      </EntryPage>
    );
  }

  const switchTo = (next: typeof mode): void => {
    if (next === 'signIn' && !signIn.form.getValues('email'))
      signIn.form.setValue('email', signUp.form.getValues('email'));
    setMode(next);
  };
  const stayChoice = <StayChoice stay={stay} onChange={setStay} />;

  return (
    <EntryPage
      title={role ? t(`auth.startAs.${role}`) : t('common.appName')}
      onBack={() => go.goBack()}
    >
      <FrostedCard>
        <PillSwitch
          label={t('auth.forms')}
          options={MODES.map((value) => ({ value, label: t(`auth.${value}`) }))}
          value={mode}
          onChange={switchTo}
        />
        {mode === 'signUp' ? (
          <SignUpForm signUp={signUp} askRole={!role}>
            {stayChoice}
          </SignUpForm>
        ) : (
          <SignInForm signIn={signIn}>{stayChoice}</SignInForm>
        )}
      </FrostedCard>
    </EntryPage>
  );
}
