import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallAnswer } from '@/contract';
import type { User } from '@/contract/shapes';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { Card } from '@/frontend/components/common/Card';
import { Sheet } from '@/frontend/components/common/Sheet';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import type { Closable } from '@/frontend/screens/settings/components/Closable';

function IssuedCode({ code, email, expiresAt }: CallAnswer<'issueStudentResetCode'>): ReactElement {
  const { t } = useTranslation();
  const until = useFormats().instant(expiresAt, useSchoolTimeZone());
  return (
    <>
      <Card role="alert">
        <View
          accessible
          role="img"
          aria-label={t('students.reset.code', { digits: [...code].join(' ') })}
        >
          <Txt selectable size="display" color="brand" center>
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Txt>
        </View>
        <Txt selectable center>
          {email}
        </Txt>
      </Card>
      <Txt color="inkSoft">{t('students.reset.howTo', { until })}</Txt>
    </>
  );
}

/** For a student or a teacher. The code is shown once and kept nowhere. */
export function ResetCodeSheet({ person, onClose }: Closable & { person: User }): ReactElement {
  const { t } = useTranslation();
  const [issued, setIssued] = useState<CallAnswer<'issueStudentResetCode'>>();
  const issue = useAction(
    person.role === 'student' ? 'issueStudentResetCode' : 'issueStaffResetCode',
    { refreshes: [], onDone: setIssued },
  );

  return (
    <Sheet open title={t('students.reset.title')} onClose={onClose}>
      {issued ? (
        <IssuedCode {...issued} />
      ) : (
        <Txt>{t('students.reset.detail', { nickname: person.nickname })}</Txt>
      )}
      <FailureBanner of={issue} />
      {issued ? (
        <Button key="done" label={t('common.done')} onPress={onClose} />
      ) : (
        <Button
          label={t('students.reset.issue')}
          busy={issue.busy}
          onPress={() => issue.run({ params: { userId: person.id } })}
        />
      )}
    </Sheet>
  );
}
