import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap } from '@/frontend/theme';
import { Button } from './Button';
import { Txt } from './Txt';

interface DiscardQuestionProps {
  onKeep: () => void;
  onDiscard: () => void;
}

/** Shown in place of a form that is about to be left with unsaved text. */
export function DiscardQuestion({ onKeep, onDiscard }: DiscardQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.question}>
      <Txt>{t('common.discard.detail')}</Txt>
      <Button label={t('common.discard.keep')} onPress={onKeep} />
      <Button kind="dangerOutline" label={t('common.discard.confirm')} onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: gap.row },
});
