import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RankingEntry, RankingLevel } from '@/contract/calls/figures';
import { cardSurface } from '@/frontend/components/common/Card';
import { rowStyle } from '@/frontend/components/common/ListRow';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useFormats } from '@/frontend/i18n/format';
import { corner, gap, palette } from '@/frontend/theme';

interface RankingRowProps {
  entry: RankingEntry;
  level: RankingLevel;
  /** One line, for the copy of one's own entry that stays in view. */
  brief?: boolean;
}

const PODIUM = 3;

export function RankingRow({ entry, level, brief }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { rank, score, participationRate, avgScore, mine, reason } = entry;
  const name = formats.seat(entry) || entry.name;
  const own = mine && t(`rankings.own.${level}`);
  const scoreText = score !== null && t('rankings.score', { score: formats.number(score, 1) });
  const detail = [
    reason && t(`rankings.reason.${reason}`),
    participationRate !== null && t('rankings.rate', { rate: formats.percent(participationRate) }),
    avgScore !== null && t('rankings.average', { score: formats.number(avgScore, 1) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const rankText = rank !== null && t('rankings.rank', { rank });
  const spoken = brief
    ? [own, rankText, scoreText || detail]
    : [rankText, name, own, scoreText, detail];
  const onPodium = rank !== null && rank <= PODIUM && !!score;
  const ink = mine ? 'cream' : 'ink';

  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[rowStyle, cardSurface, mine && styles.mine, brief && styles.brief]}
    >
      <View style={[styles.rank, onPodium && styles.podium]}>
        <Txt size="strong">{rank === null ? '–' : formats.number(rank)}</Txt>
      </View>
      <View style={styles.texts}>
        <View style={styles.names}>
          <Txt size="strong" color={ink} style={styles.name}>
            {brief ? own : name}
          </Txt>
          {own && !brief && <Tag tone="gold" label={own} />}
        </View>
        {(!brief || reason) && (
          <Txt size="small" color={mine ? 'cream' : 'inkSoft'}>
            {detail}
          </Txt>
        )}
      </View>
      {score !== null && (
        <Txt size="lead" color={ink}>
          {formats.number(score, 1)}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mine: { backgroundColor: palette.brand },
  brief: { paddingVertical: gap.sm, marginBottom: gap.sm },
  rank: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: gap.sm,
    borderRadius: corner.round,
    backgroundColor: palette.brandWash,
  },
  podium: { backgroundColor: palette.gold },
  texts: { flex: 1, gap: 2 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
});
