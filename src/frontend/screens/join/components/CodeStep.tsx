import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import School from 'lucide-react-native/icons/school';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calls, type CallAnswer } from '@/contract';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { AttentionRow } from '@/frontend/components/common/AttentionRow';
import { Button } from '@/frontend/components/common/Button';
import { FormField } from '@/frontend/components/common/FormField';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { EntryPage, FrostedCard } from '@/frontend/components/layout/EntryPage';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import { useGo } from '@/frontend/navigation/routes';
import { gap, typeScale } from '@/frontend/theme';
import { QrScanner } from './QrScanner';
import { SettingsButton } from './SettingsButton';

export type FoundSchool = CallAnswer<'findSchool'> & { code: string };

interface CodeStepProps {
  /** The code tried last, so that one wrong digit can be mended. */
  lastCode: string;
  onFound: (school: FoundSchool) => void;
}

export function CodeStep({ lastCode, onFound }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const onTop = useIsFocused();
  const student = useMe().role === 'student';
  const [scanning, setScanning] = useState(false);
  const find = useCallForm('findSchool', {
    schema: calls.findSchool.body,
    defaults: { code: lastCode },
    toInput: (body) => ({ body }),
    fieldFor: { school_not_found: 'code' },
    refreshes: [],
    onDone: (school, { code }) => onFound({ ...school, code }),
  });

  const findScanned = (code: string): void => {
    find.form.setValue('code', code);
    setScanning(false);
    void find.submit();
  };

  return (
    <EntryPage
      emblem={<IconDisc icon={School} size={72} />}
      title={t('join.title')}
      detail={t(student ? 'join.askStudent' : 'join.askTeacher')}
      right={<SettingsButton />}
    >
      {scanning && onTop ? (
        <FrostedCard>
          <QrScanner onCode={findScanned} />
          <Button kind="outline" label={t('join.scan.type')} onPress={() => setScanning(false)} />
        </FrostedCard>
      ) : (
        <FrostedCard>
          <FormField
            control={find.control}
            name="code"
            label={t('join.code')}
            hint={t('join.codeHint')}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={find.submit}
            style={styles.code}
          />
          <FailureBanner of={find} />
          <Button label={t('join.find')} busy={find.busy} onPress={find.submit} />
          <Button
            kind="outline"
            icon={QrCode}
            label={t('join.scan.open')}
            onPress={() => setScanning(true)}
          />
        </FrostedCard>
      )}
      {!student && (
        <AttentionRow
          icon={Plus}
          title={t('join.register.title')}
          detail={t('join.register.prompt')}
          onPress={() => go.navigate('RegisterSchool')}
        />
      )}
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  code: { ...typeScale.display, lineHeight: undefined, letterSpacing: gap.sm, textAlign: 'center' },
});
