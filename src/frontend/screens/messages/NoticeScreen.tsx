import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { noticeBody } from '@/contract/calls/messages';
import { LIMITS } from '@/contract/limits';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { FieldFrame } from '@/frontend/components/common/FieldFrame';
import { FormField } from '@/frontend/components/common/FormField';
import { LeaveGuard } from '@/frontend/navigation/LeaveGuard';
import { Screen } from '@/frontend/navigation/Screen';
import { ClassFilter } from '@/frontend/screens/students/components/ClassFilter';
import { useClassFilter } from '@/frontend/screens/students/hooks/useClassFilter';
import { useMessageForm } from './hooks/useMessageForm';

const texts = noticeBody.pick({ title: true, body: true }).required();

export function NoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const [audience, setAudience] = useClassFilter();
  const form = useMessageForm({ kind: 'notice', audience }, texts, { title: '', body: '' });
  return (
    <Screen
      title={t('navigation.title.Notice')}
      footer={
        <>
          <FailureBanner of={form} />
          <Button icon={Send} label={t('common.send')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <FieldFrame label={t('messages.notice.audience')} hint={t('messages.notice.audienceHint')}>
        <ClassFilter value={audience} onChange={setAudience} />
      </FieldFrame>
      <FormField
        control={form.control}
        name="title"
        label={t('messages.notice.title')}
        limit={LIMITS.noticeTitle}
      />
      <FormField
        multiline
        control={form.control}
        name="body"
        label={t('messages.notice.body')}
        hint={t('messages.notice.final')}
        limit={LIMITS.noticeText}
        style={styles.body}
      />
      <LeaveGuard when={form.dirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 220 },
});
