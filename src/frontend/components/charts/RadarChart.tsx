import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polygon } from 'react-native-svg';
import type { Radar } from '@/contract/shapes';
import { RULE_VALUES, type RuleValue } from '@/domain/rules';
import { useFormats } from '@/frontend/i18n/format';
import { gap, palette } from '@/frontend/theme';
import { ValueTag } from '../common/Tag';
import { Txt } from '../common/Txt';
import { SeriesLegend, SeriesMark, strokeOf, toSvgPoints, type Point } from './seriesLooks';

export interface RadarSeries {
  name: string;
  values: Radar;
}

interface RadarChartProps {
  /** Only read aloud, before the values. */
  label: string;
  /** One or two. */
  series: readonly RadarSeries[];
}

const RADIUS = 104;
const INSET = 6;
const HALF_SIDE = Math.sqrt(3) / 2;
const CENTER: Point = { x: INSET + RADIUS * HALF_SIDE, y: INSET + RADIUS };
const RINGS = [25, 50, 75, 100];
const DIRECTIONS: Record<RuleValue, Point> = {
  M: { x: 0, y: -1 },
  R: { x: -HALF_SIDE, y: 0.5 },
  S: { x: HALF_SIDE, y: 0.5 },
};

const pointAt = (value: RuleValue, score: number): Point => ({
  x: CENTER.x + (DIRECTIONS[value].x * RADIUS * score) / 100,
  y: CENTER.y + (DIRECTIONS[value].y * RADIUS * score) / 100,
});

/** A value that was never asked has no corner, since the centre would read as a zero. */
const cornersOf = (scores: Radar): Point[] =>
  RULE_VALUES.flatMap((value) => (scores[value] === null ? [] : pointAt(value, scores[value])));

export function RadarChart({ label, series }: RadarChartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const scoreText = (score: number | null): string =>
    score === null ? t('common.noData') : formats.number(score);
  const spoken = series.map(({ name, values }) => {
    const scores = RULE_VALUES.map(
      (value) => `${t(`common.value.${value}`)} ${scoreText(values[value])}`,
    );
    return `${name}: ${scores.join(', ')}`;
  });

  const axisLabel = (value: RuleValue): ReactElement => (
    <View style={[styles.axisLabel, value === 'S' && styles.atRight]}>
      <ValueTag value={value} />
      {series.map(({ name, values }) => (
        <Txt key={name} size={series.length > 1 ? 'small' : 'lead'} center>
          {series.length > 1 && `${name}: `}
          {scoreText(values[value])}
        </Txt>
      ))}
    </View>
  );

  return (
    <View accessible role="img" aria-label={[label, ...spoken].join('. ')} style={styles.chart}>
      {axisLabel('M')}
      <Svg width={2 * CENTER.x} height={1.5 * RADIUS + 2 * INSET}>
        {RINGS.map((score) => (
          <Polygon
            key={score}
            points={toSvgPoints(RULE_VALUES.map((value) => pointAt(value, score)))}
            fill="none"
            stroke={palette.track}
          />
        ))}
        {RULE_VALUES.map((value) => {
          const { x, y } = pointAt(value, 100);
          return (
            <Line key={value} x1={CENTER.x} y1={CENTER.y} x2={x} y2={y} stroke={palette.track} />
          );
        })}
        {series.map(({ name, values }, index) => {
          const corners = cornersOf(values);
          if (corners.length === 0) return null;
          return (
            <G key={name}>
              <Polygon
                points={toSvgPoints(corners)}
                fill={index === 0 ? palette.brand : 'none'}
                fillOpacity={0.18}
                strokeLinejoin="round"
                {...strokeOf(index)}
              />
              {corners.map((corner, cornerNo) => (
                <SeriesMark key={cornerNo} index={index} {...corner} />
              ))}
            </G>
          );
        })}
      </Svg>
      <View style={styles.base}>
        {axisLabel('R')}
        {axisLabel('S')}
      </View>
      <SeriesLegend series={series} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: gap.xs },
  axisLabel: { flexShrink: 1, minWidth: 110, alignItems: 'center', gap: 2 },
  // Stays by its own corner when large text puts it on a second line.
  atRight: { marginLeft: 'auto' },
  base: {
    width: '100%',
    maxWidth: 300,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: gap.sm,
  },
});
