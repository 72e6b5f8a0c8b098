import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { rulesOf, type Answers } from '@/domain/rules';
import type { StudentDay } from '@/frontend/application/studentDay';
import { Banner } from '@/frontend/components/common/Banner';
import { Button } from '@/frontend/components/common/Button';
import { ProgressBar } from '@/frontend/components/common/ProgressBar';
import { Txt } from '@/frontend/components/common/Txt';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { gap, palette } from '@/frontend/theme';
import { RefusalNotices } from '../../home/components/RefusalNotices';
import { useDraft } from '../hooks/useDraft';
import { useRuleScroller } from '../hooks/useRuleScroller';
import { RuleList } from './RuleList';

interface CheckFormProps {
  day: StudentDay;
  sending: boolean;
  onSubmit: (answers: Answers) => Promise<void>;
}

export function CheckForm({ day, sending, onSubmit }: CheckFormProps): ReactElement {
  const { t } = useTranslation();
  const rules = useMemo(() => rulesOf(day.places), [day.places]);
  const { answers, answer } = useDraft(day.date, rules);
  const scroller = useRuleScroller();
  const { reveal, jumpTo } = scroller;
  const [seenRuleSet, setSeenRuleSet] = useState(day.ruleSet);
  const unanswered = rules.filter(({ id }) => !(id in answers));
  const nextRuleId = unanswered[0]?.id;
  const answered = rules.length - unanswered.length;

  // A draft that is opened again, or whose rules have changed, goes on where it is needed.
  const resume = useEffectEvent(() => nextRuleId && answered > 0 && reveal(nextRuleId));
  useEffect(() => void resume(), [day.ruleSet]);

  const onAnswer = useCallback(
    (ruleId: string, kept: boolean): void => {
      const before = answer(ruleId, kept);
      if (ruleId in before) return;
      const at = rules.findIndex(({ id }) => id === ruleId);
      const next = [...rules.slice(at + 1), ...rules.slice(0, at)].find(
        ({ id }) => !(id in before),
      );
      if (next) reveal(next.id);
    },
    [answer, reveal, rules],
  );

  const progress = (
    <ProgressBar
      label={t('check.progress', { answered, total: rules.length })}
      value={answered}
      max={rules.length}
      color={nextRuleId ? palette.brand : palette.kept}
    />
  );
  const left = t('check.left', { count: unanswered.length });
  const footer = (
    <>
      {seenRuleSet !== day.ruleSet && (
        <Banner message={t('check.rulesChanged')} onDismiss={() => setSeenRuleSet(day.ruleSet)} />
      )}
      <View style={styles.actions}>
        {nextRuleId && (
          <Button
            kind="outline"
            icon={LocateFixed}
            label={left}
            aria-label={`${left}, ${t('check.jump')}`}
            onPress={() => jumpTo(nextRuleId)}
            style={styles.action}
          />
        )}
        <Button
          label={t('check.submit')}
          disabled={!!nextRuleId}
          busy={sending}
          onPress={() => onSubmit(answers)}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <ScreenFrame
      title={t('navigation.title.Check')}
      right={<Txt aria-hidden size="lead" color="brand">{`${answered} / ${rules.length}`}</Txt>}
      pinned={progress}
      footer={footer}
    >
      <View pointerEvents={sending ? 'none' : 'auto'} style={styles.body}>
        <RuleList
          places={day.places}
          answers={answers}
          nextRuleId={nextRuleId}
          onAnswer={onAnswer}
          scroller={scroller}
          header={
            <>
              <RefusalNotices onlyOn={day.date} />
              <Banner icon={HeartHandshake} message={t('check.honest')} />
            </>
          }
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  actions: { flexDirection: 'row', gap: gap.sm },
  action: { flex: 1, minHeight: 56 },
});
