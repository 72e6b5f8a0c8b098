import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '@/contract/calls/store';
import { Card } from '@/frontend/components/common/Card';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useMe } from '@/frontend/hooks/useMe';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

const STATUS_LOOKS = {
  pending: { tone: 'gold', icon: Hourglass },
  approved: { tone: 'good', icon: Check },
  rejected: { tone: 'neutral', icon: Undo2 },
} as const;

interface RequestCardProps {
  request: Exchange;
  /** Its buttons. */
  children?: ReactNode;
}

export function RequestCard({ request, children }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const timeZone = useSchoolTimeZone();
  const forStaff = useMe().role !== 'student';
  const { rewardName, cost, status, cancelled, createdAt, student } = request;
  return (
    <Card>
      <View accessible style={styles.about}>
        <View style={styles.heading}>
          <Txt size="strong" style={styles.name}>
            {rewardName}
          </Txt>
          <Tag
            {...STATUS_LOOKS[status]}
            label={t(`store.status.${cancelled ? 'cancelled' : status}`)}
          />
        </View>
        {forStaff && (
          <Txt>
            {student ? `${student.nickname} · ${formats.seat(student)}` : t('store.formerStudent')}
          </Txt>
        )}
        <Txt size="small" color="inkSoft">
          {status === 'rejected'
            ? t('store.returned', { points: formats.points(cost) })
            : formats.points(cost)}
          {' · '}
          {formats.instant(createdAt, timeZone)}
        </Txt>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  about: { gap: gap.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.sm,
  },
  name: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
});
