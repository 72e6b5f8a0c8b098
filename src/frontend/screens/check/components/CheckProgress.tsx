import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/frontend/components/common/Button';
import { ProgressBar } from '@/frontend/components/common/ProgressBar';
import { Txt } from '@/frontend/components/common/Txt';
import { gap, palette } from '@/frontend/theme';
import { ProgressContext } from './DraftProvider';

export function AnsweredCount(): ReactElement {
  const { answered, total } = useContext(ProgressContext);
  return <Txt aria-hidden size="lead" color="brand">{`${answered} / ${total}`}</Txt>;
}

export function AnsweredBar(): ReactElement {
  const { t } = useTranslation();
  const { answered, total, nextRuleId } = useContext(ProgressContext);
  return (
    <ProgressBar
      label={t('check.progress', { answered, total })}
      value={answered}
      max={total}
      color={nextRuleId ? palette.brand : palette.kept}
    />
  );
}

interface CheckActionsProps {
  sending: boolean;
  onJump: (ruleId: string) => void;
  onSubmit: () => unknown;
}

export function CheckActions({ sending, onJump, onSubmit }: CheckActionsProps): ReactElement {
  const { t } = useTranslation();
  const { answered, total, nextRuleId } = useContext(ProgressContext);
  const left = t('check.left', { count: total - answered });
  return (
    <View style={styles.actions}>
      {nextRuleId && (
        <Button
          kind="outline"
          icon={LocateFixed}
          label={left}
          aria-label={`${left}, ${t('check.jump')}`}
          onPress={() => onJump(nextRuleId)}
          style={styles.action}
        />
      )}
      <Button
        label={t('check.submit')}
        disabled={!!nextRuleId}
        busy={sending}
        onPress={onSubmit}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: gap.sm },
  action: { flex: 1, minHeight: 56 },
});
