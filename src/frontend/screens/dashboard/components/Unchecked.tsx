import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SchoolClass } from '@/contract/shapes';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { Banner } from '@/frontend/components/common/Banner';
import { Card } from '@/frontend/components/common/Card';
import { Tap } from '@/frontend/components/common/Tap';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useOpenStudent } from '@/frontend/screens/students/hooks/useOpenStudent';
import { corner, frame, gap, palette } from '@/frontend/theme';
import { useLive } from '../hooks/useLive';
import { MoreButton } from './MoreButton';

export function Unchecked({ homeroom }: { homeroom: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const openStudent = useOpenStudent();
  const read = usePagedCall(
    'listStudents',
    { query: { ...homeroom, only: 'unchecked' } },
    useLive(),
  );
  if (!read.data) return <NotLoaded read={read} />;
  if (read.items.length === 0) return <Banner tone="good" message={t('dashboard.allChecked')} />;

  return (
    <Card>
      <Txt heading={3} size="strong">
        {t('dashboard.unchecked')}
      </Txt>
      <View style={styles.names}>
        {read.items.map(({ id, number, nickname }) => (
          <Tap key={id} onPress={() => openStudent(id)} style={styles.name}>
            <Txt size="strong">
              <Txt
                size="small"
                color="inkSoft"
              >{`${t('common.seat.number', { number: number ?? '' })} `}</Txt>
              {nickname}
            </Txt>
          </Tap>
        ))}
      </View>
      <MoreButton read={read} />
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  name: {
    maxWidth: '100%',
    minHeight: frame.target,
    justifyContent: 'center',
    paddingHorizontal: gap.row,
    borderRadius: corner.control,
    backgroundColor: palette.brandWash,
  },
});
