import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@/contract/limits';
import { Button } from '@/frontend/components/common/Button';
import { Txt } from '@/frontend/components/common/Txt';
import { frame, gap } from '@/frontend/theme';
import type { Recipients } from '../hooks/useRecipients';

/** How many are chosen, and why that is too few or too many. */
export function RecipientCount({ chosen, hidden, clear }: Recipients): ReactElement {
  const { t } = useTranslation();
  const most = LIMITS.praiseRecipients;
  const over = chosen.size - most;
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.texts}>
        <Txt size="strong">
          {chosen.size === 0
            ? t('messages.praise.chooseSome', { most })
            : t('messages.praise.chosen', { count: chosen.size })}
        </Txt>
        {over > 0 && (
          <Txt size="smallStrong" color="danger">
            {t('messages.praise.tooMany', { most, over })}
          </Txt>
        )}
        {hidden > 0 && (
          <Txt size="small" color="inkSoft">
            {t('messages.praise.elsewhere', { hidden })}
          </Txt>
        )}
      </View>
      {chosen.size > 0 && (
        <Button compact kind="quiet" label={t('messages.praise.clear')} onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: frame.target, flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  texts: { flex: 1 },
});
