import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffMember } from '@/contract/calls/people';
import { Button } from '@/frontend/components/common/Button';
import { cardSurface } from '@/frontend/components/common/Card';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { ListRow } from '@/frontend/components/common/ListRow';
import { useSnack } from '@/frontend/components/common/Snack';
import { Txt } from '@/frontend/components/common/Txt';
import { useAction } from '@/frontend/hooks/useAction';
import { gap } from '@/frontend/theme';

/** A teacher who is waiting for an admin's answer. */
export function JoinRequest({
  teacher: { id, nickname, email },
}: {
  teacher: StaffMember;
}): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const params = { userId: id };
  const onFailed = (_: unknown, text: string): void => snack(text, 'danger');
  const approve = useAction('changeStaff', {
    onFailed,
    onDone: () => snack(t('staff.approved', { nickname })),
  });
  const decline = useAction('removeStaff', {
    onFailed,
    onDone: () => snack(t('staff.declined', { nickname })),
  });

  return (
    <View style={cardSurface}>
      <ListRow
        leading={<IconDisc icon={UserPlus} tone="gold" />}
        title={t('staff.asks', { nickname })}
        detail={email ?? undefined}
      />
      <View style={styles.body}>
        <Txt size="small" color="inkSoft">
          {t('staff.requestsDetail')}
        </Txt>
        <View style={styles.actions}>
          <Button
            compact
            kind="outline"
            label={t('staff.decline')}
            aria-label={t('staff.declineWho', { nickname })}
            busy={decline.busy}
            disabled={approve.busy}
            onPress={() => decline.run({ params })}
            style={styles.action}
          />
          <Button
            compact
            label={t('staff.approve')}
            aria-label={t('staff.approveWho', { nickname })}
            busy={approve.busy}
            disabled={decline.busy}
            onPress={() => approve.run({ params, body: { status: 'active' } })}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: gap.row, padding: gap.md, paddingTop: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  action: { flexGrow: 1 },
});
