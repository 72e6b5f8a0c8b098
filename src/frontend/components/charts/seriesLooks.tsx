import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { gap, palette, valuePalette } from '@/frontend/theme';
import { Txt } from '../common/Txt';

export interface Point {
  x: number;
  y: number;
}

export const toSvgPoints = (points: readonly Point[]): string =>
  points.map(({ x, y }) => `${x},${y}`).join(' ');

/** The first series is solid with round marks, the second dashed with hollow squares. */
export const strokeOf = (
  index: number,
): { stroke: string; strokeWidth: number; strokeDasharray?: string } =>
  index === 0
    ? { stroke: palette.brand, strokeWidth: 2.5 }
    : { stroke: valuePalette.R.ink, strokeWidth: 2, strokeDasharray: '5 4' };

export function SeriesMark({ index, x, y }: Point & { index: number }): ReactElement {
  const { stroke } = strokeOf(index);
  if (index === 0) return <Circle cx={x} cy={y} r={3.5} fill={stroke} />;
  return (
    <Rect
      x={x - 4.5}
      y={y - 4.5}
      width={9}
      height={9}
      fill="none"
      stroke={stroke}
      strokeWidth={1.5}
    />
  );
}

/** A lone series needs no legend: the chart's heading names it. */
export function SeriesLegend({
  series,
}: {
  series: readonly { name: string }[];
}): ReactElement | null {
  if (series.length < 2) return null;
  return (
    <View style={styles.legend}>
      {series.map(({ name }, index) => (
        <View key={name} style={styles.entry}>
          <Svg width={32} height={12}>
            <Line x1={0} y1={6} x2={32} y2={6} {...strokeOf(index)} />
            <SeriesMark index={index} x={16} y={6} />
          </Svg>
          <Txt size="small" style={styles.name}>
            {name}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: gap.md },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  name: { flexShrink: 1 },
});
