import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingEntry } from '@/contract/calls/figures';
import { NotLoaded } from '@/frontend/components/calls/Loaded';
import { cardSurface } from '@/frontend/components/common/Card';
import { ListRow } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { Txt } from '@/frontend/components/common/Txt';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useFormats } from '@/frontend/i18n/format';
import { gap, palette } from '@/frontend/theme';
import { MoreButton } from './MoreButton';

const COLUMNS = ['name', 'rate', 'average', 'score'] as const;

function TableRow({
  cells,
  heading,
  mine,
}: {
  cells: string[];
  heading?: boolean;
  mine?: boolean;
}): ReactElement {
  return (
    <View
      role="row"
      accessible
      style={[styles.row, !heading && styles.divided, mine && styles.mine]}
    >
      {cells.map((text, column) => (
        <Txt
          key={COLUMNS[column]}
          role={heading ? 'columnheader' : 'cell'}
          size={heading ? 'small' : mine ? 'strong' : 'text'}
          color={heading ? 'inkSoft' : 'ink'}
          style={column === 0 ? styles.name : styles.figure}
        >
          {text}
        </Txt>
      ))}
    </View>
  );
}

const bySeat = (a: RankingEntry, b: RankingEntry): number =>
  (a.grade ?? 0) - (b.grade ?? 0) || (a.classNo ?? 0) - (b.classNo ?? 0);

/** Every class's figures for this month, in the school's own order rather than by rank. */
export function ClassTable(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const read = usePagedCall('rankings', { query: { level: 'class' } });
  const title = t('dashboard.classes.title');
  const shown = (
    value: number | null,
    write: (value: number) => string = formats.number,
  ): string => (value === null ? '–' : write(value));

  return (
    <Section title={title}>
      {!read.data && <NotLoaded read={read} />}
      {read.data && read.items.length === 0 && <ListRow card title={t('dashboard.classes.none')} />}
      {read.items.length > 0 && (
        <View role="table" aria-label={title} style={[cardSurface, styles.table]}>
          <TableRow heading cells={COLUMNS.map((column) => t(`dashboard.classes.${column}`))} />
          {[...read.items]
            .sort(bySeat)
            .map(({ key, name, mine, participationRate, avgScore, score }) => (
              <TableRow
                key={key}
                mine={mine}
                cells={[
                  name,
                  shown(participationRate, formats.percent),
                  shown(avgScore),
                  shown(score),
                ]}
              />
            ))}
        </View>
      )}
      <MoreButton read={read} />
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
  mine: { backgroundColor: palette.goldWash },
  name: { flex: 1 },
  figure: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
