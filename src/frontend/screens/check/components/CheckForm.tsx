import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answersExactly, rulesOf, type Answers } from '@/domain/rules';
import { draftFor, draftReducer, saveDraft } from '@/frontend/application/checkDraft';
import type { StudentDay } from '@/frontend/application/studentDay';
import { Banner } from '@/frontend/components/common/Banner';
import { useMe } from '@/frontend/hooks/useMe';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { RefusalNotices } from '../../home/components/RefusalNotices';
import { useRuleScroller } from '../hooks/useRuleScroller';
import { AnsweredBar, AnsweredCount, CheckActions } from './CheckProgress';
import { DraftProvider } from './DraftProvider';
import { RuleList } from './RuleList';

interface CheckFormProps {
  day: StudentDay;
  sending: boolean;
  onSubmit: (answers: Answers) => Promise<void>;
}

/** It does not follow the answers itself, so a tap redraws only the parts that show them. */
export function CheckForm({ day, sending, onSubmit }: CheckFormProps): ReactElement {
  const { t } = useTranslation();
  const { id: userId } = useMe();
  const { date, places, ruleSet } = day;
  const rules = useMemo(() => rulesOf(places), [places]);
  const scroller = useRuleScroller();
  const { reveal, jumpTo } = scroller;
  const [seenRuleSet, setSeenRuleSet] = useState(ruleSet);

  // A draft that is opened again, or whose rules have changed, goes on where it is needed.
  useEffect(() => {
    const { answers } = draftFor(userId, date, rules);
    const next = rules.find(({ id }) => !(id in answers));
    if (next && Object.keys(answers).length > 0) reveal(next.id);
  }, [userId, date, rules, reveal]);

  const answer = useCallback(
    (ruleId: string, kept: boolean): void => {
      if (sending) return;
      const before = draftFor(userId, date, rules);
      saveDraft(userId, draftReducer(before, { type: 'answered', ruleId, kept }));
      if (ruleId in before.answers) return;
      const at = rules.findIndex(({ id }) => id === ruleId);
      const next = [...rules.slice(at + 1), ...rules.slice(0, at)].find(
        ({ id }) => !(id in before.answers),
      );
      if (next) reveal(next.id);
    },
    [userId, date, rules, reveal, sending],
  );

  const submit = async (): Promise<void> => {
    const { answers } = draftFor(userId, date, rules);
    if (answersExactly(rules, answers)) await onSubmit(answers);
  };

  const header = (
    <>
      <RefusalNotices onlyOn={date} />
      <Banner icon={HeartHandshake} message={t('check.honest')} />
    </>
  );
  const footer = (
    <>
      {seenRuleSet !== ruleSet && (
        <Banner message={t('check.rulesChanged')} onDismiss={() => setSeenRuleSet(ruleSet)} />
      )}
      <CheckActions sending={sending} onJump={jumpTo} onSubmit={submit} />
    </>
  );
  return (
    <DraftProvider date={date} rules={rules}>
      <ScreenFrame
        title={t('navigation.title.Check')}
        right={<AnsweredCount />}
        pinned={<AnsweredBar />}
        footer={footer}
      >
        <RuleList places={places} onAnswer={answer} scroller={scroller} header={header} />
      </ScreenFrame>
    </DraftProvider>
  );
}
