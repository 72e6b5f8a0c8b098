import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { Button } from '@/frontend/components/common/Button';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { useStudentDay } from '@/frontend/hooks/useStudentDay';
import { useGo } from '@/frontend/navigation/routes';
import { Screen } from '@/frontend/navigation/Screen';
import { RefusalNotices } from '../home/components/RefusalNotices';
import { useClosedWords } from '../home/hooks/useClosedWords';
import { CheckForm } from './components/CheckForm';
import { CheckOutcome } from './components/CheckOutcome';
import { useHandIn } from './hooks/useHandIn';

export function CheckScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const closedWords = useClosedWords();
  const read = useStudentDay();
  const { phase, handIn } = useHandIn();
  const day = read.data;

  // A check is queued before it is sent, but stays a form until the first attempt has ended.
  const sending = phase === 'sending' && !day?.handedIn?.result;
  if (day && (day.check.status === 'open' || sending))
    return (
      <CheckForm
        key={day.date}
        day={day}
        sending={sending}
        onSubmit={(answers) => handIn(day, answers)}
      />
    );

  // Home's button takes Submit's place, and a double tap must not skip the result.
  const justSent = phase === 'sending' || phase === 'justSent';
  const body = (): ReactElement => {
    if (day?.handedIn)
      return <CheckOutcome day={day} handedIn={day.handedIn} celebrate={phase !== 'idle'} />;
    if (day?.check.status !== 'closed') return <NotLoaded read={read} />;
    const icon = day.check.reason === 'noRules' ? ClipboardList : Sun;
    return <NothingHere icon={icon} {...closedWords(day.check, day.nextSchoolDay)} />;
  };
  return (
    <Screen
      title={t('navigation.title.Check')}
      footer={
        !justSent && (
          <Button label={t('check.toHome')} onPress={() => go.popTo('Tabs', { screen: 'Home' })} />
        )
      }
    >
      {day && <RefusalNotices onlyOn={day.date} />}
      {body()}
    </Screen>
  );
}
