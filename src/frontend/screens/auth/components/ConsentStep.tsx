import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Checkbox } from '@/frontend/components/common/Checkbox';
import { Section } from '@/frontend/components/common/Section';
import { Txt } from '@/frontend/components/common/Txt';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import type { SignUp } from '../hooks/useSignUp';
import { DataFacts } from './DataFacts';

export function ConsentStep({ signUp }: { signUp: SignUp }): ReactElement {
  const { t } = useTranslation();
  const [student, setStudent] = useState(false);
  const [guardian, setGuardian] = useState(false);
  const agreed = student && guardian;
  // The device's back button returns to the form instead of dropping it.
  usePreventRemove(true, signUp.leaveConsent);

  return (
    <EntryPage
      title={t('auth.consent.title')}
      detail={t('auth.consent.detail')}
      onBack={signUp.leaveConsent}
    >
      <DataFacts />
      <FrostedCard>
        <Section title={t('auth.consent.forStudent')}>
          <Checkbox label={t('auth.consent.student')} checked={student} onChange={setStudent} />
        </Section>
        <Section title={t('auth.consent.forGuardian')}>
          <Checkbox label={t('auth.consent.guardian')} checked={guardian} onChange={setGuardian} />
          <Txt size="small" color="inkSoft">
            {t('auth.consent.guardianNote')}
          </Txt>
        </Section>
        {agreed && <FailureBanner of={{ failure: signUp.failure, retry: signUp.finishConsent }} />}
        <Button
          label={t('auth.consent.finish')}
          disabled={!agreed}
          busy={signUp.busy}
          onPress={signUp.finishConsent}
        />
      </FrostedCard>
    </EntryPage>
  );
}
