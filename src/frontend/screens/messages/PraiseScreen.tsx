import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { praiseBody } from '@/contract/calls/messages';
import { LIMITS } from '@/contract/limits';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { Banner } from '@/frontend/components/common/Banner';
import { Button } from '@/frontend/components/common/Button';
import { cardSurface } from '@/frontend/components/common/Card';
import { Checkbox } from '@/frontend/components/common/Checkbox';
import { FormField } from '@/frontend/components/common/FormField';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useFormats } from '@/frontend/i18n/format';
import { LeaveGuard } from '@/frontend/navigation/LeaveGuard';
import { ScreenFrame } from '@/frontend/navigation/Screen';
import { ClassFilter } from '@/frontend/screens/students/components/ClassFilter';
import { useClassFilter } from '@/frontend/screens/students/hooks/useClassFilter';
import { gap } from '@/frontend/theme';
import { RecipientCount } from './components/RecipientCount';
import { useMessageForm } from './hooks/useMessageForm';
import { useRecipients } from './hooks/useRecipients';

const texts = praiseBody.pick({ body: true });

export function PraiseScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [filter, setFilter] = useClassFilter();
  const students = usePagedCall('listStudents', { query: filter });
  const recipients = useRecipients(filter);
  const { chosen } = recipients;
  const audience = { userIds: [...chosen.keys()].sort() };
  const form = useMessageForm({ kind: 'praise', audience }, texts, { body: '' });
  const sendable = chosen.size > 0 && chosen.size <= LIMITS.praiseRecipients && !recipients.busy;

  return (
    <ScreenFrame
      title={t('navigation.title.Praise')}
      footer={
        <>
          {form.failure?.field === 'audience' ? (
            <Banner tone="danger" message={t('messages.praise.someoneLeft')} />
          ) : (
            sendable && <FailureBanner of={form} />
          )}
          <RecipientCount {...recipients} />
          <Button
            icon={Send}
            label={t('common.send')}
            disabled={!sendable}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <PagedList
        read={students}
        keyOf={({ id }) => id}
        header={
          <>
            <FormField
              multiline
              control={form.control}
              name="body"
              label={t('messages.praise.body')}
              hint={t('messages.praise.hint')}
              limit={LIMITS.praiseText}
            />
            <View style={styles.filters}>
              <View style={styles.selectAll}>
                <Checkbox
                  label={t('messages.praise.selectAll')}
                  checked={
                    students.items.length > 0 && students.items.every(({ id }) => chosen.has(id))
                  }
                  disabled={students.items.length === 0}
                  onChange={recipients.setAll}
                />
              </View>
              <ClassFilter value={filter} onChange={setFilter} />
            </View>
            <FailureBanner of={recipients} />
          </>
        }
        renderItem={(student) => (
          <View style={[cardSurface, styles.student]}>
            <Checkbox
              label={student.nickname}
              detail={formats.seat(student)}
              checked={chosen.has(student.id)}
              onChange={(on) => recipients.setOne(student, on)}
            />
          </View>
        )}
        empty={
          <NothingHere
            icon={Users}
            title={t('messages.praise.empty')}
            detail={t('messages.praise.emptyDetail')}
          />
        }
      />
      <LeaveGuard when={form.dirty} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: gap.sm },
  selectAll: { flexGrow: 1, flexBasis: 140, paddingLeft: gap.md },
  student: { paddingHorizontal: gap.md, paddingVertical: gap.xs },
});
