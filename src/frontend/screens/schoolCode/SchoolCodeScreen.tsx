import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/frontend/components/common/Button';
import { ConfirmSheet } from '@/frontend/components/common/ConfirmSheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import { useMe } from '@/frontend/hooks/useMe';
import { Screen } from '@/frontend/navigation/Screen';
import { frame, gap } from '@/frontend/theme';
import { CodePoster } from './components/CodePoster';

export function SchoolCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const { role, school } = useMe();
  const [replacing, setReplacing] = useState(false);
  const replace = useAction('replaceSchoolCode', {
    onDone() {
      setReplacing(false);
      snack(t('schoolCode.replaced'));
    },
  });
  const code = school?.code ?? '';

  const copy = async (): Promise<void> => {
    if (await setStringAsync(code)) snack(t('schoolCode.copied'));
    else snack(t('schoolCode.copyFailed'), 'danger');
  };

  const askToReplace = (): void => {
    replace.clear();
    setReplacing(true);
  };

  return (
    <Screen fullWidth title={t('schoolCode.title')}>
      {school?.code && <CodePoster schoolName={school.name} code={code} />}
      <View style={styles.actions}>
        <Button icon={Copy} label={t('schoolCode.copy')} onPress={copy} />
        {role === 'admin' && (
          <Button
            kind="outline"
            icon={RefreshCw}
            label={t('schoolCode.replace')}
            onPress={askToReplace}
          />
        )}
        <Txt size="small" color="inkSoft" center>
          {t('schoolCode.teachers')}
        </Txt>
      </View>
      <ConfirmSheet
        danger
        open={replacing}
        title={t('schoolCode.replaceTitle')}
        message={t('schoolCode.replaceDetail')}
        confirmLabel={t('schoolCode.replace')}
        busy={replace.busy}
        error={replace.error}
        onConfirm={() => replace.run({})}
        onClose={() => setReplacing(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: frame.entryColumn, alignSelf: 'center', gap: gap.row },
});
