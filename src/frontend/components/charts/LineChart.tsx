import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Polyline } from 'react-native-svg';
import type { IsoDate } from '@/domain/dates';
import { useFormats } from '@/frontend/i18n/format';
import { gap, palette } from '@/frontend/theme';
import { Txt } from '../common/Txt';
import { SeriesLegend, SeriesMark, strokeOf, toSvgPoints, type Point } from './seriesLooks';

export interface LineSeries {
  name: string;
  /** One for each date. A null is a gap in the line, not a zero. */
  values: readonly (number | null)[];
}

interface LineChartProps {
  /** Only read aloud, before the values. */
  label: string;
  /** Scores run from 0 to 100 and rates from 0 to 1. */
  scale: 'score' | 'rate';
  dates: readonly IsoDate[];
  /** One or two. */
  series: readonly LineSeries[];
}

const HEIGHT = 156;
/** Room for the marks at the edges. */
const INSET = 9;
const GRID_SHARES = [1, 0.5, 0];

function unbrokenRuns(points: readonly (Point | null)[]): Point[][] {
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    if (!point) return;
    if (points[index - 1]) runs.at(-1)?.push(point);
    else runs.push([point]);
  });
  return runs;
}

export function LineChart({ label, scale, dates, series }: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [width, setWidth] = useState(0);
  const top = scale === 'rate' ? 1 : 100;
  const valueText = scale === 'rate' ? formats.percent : formats.number;
  const xAt = (day: number): number =>
    INSET + (day / Math.max(dates.length - 1, 1)) * (width - 2 * INSET);
  const yAt = (share: number): number => INSET + (1 - share) * (HEIGHT - 2 * INSET);

  const spoken = series.map(({ name, values }) => {
    const days = dates.flatMap((date, day) => {
      const value = values[day] ?? null;
      return value === null ? [] : `${formats.day(date)} ${valueText(value)}`;
    });
    return `${name}: ${days.join(', ') || t('common.noData')}`;
  });

  return (
    <View accessible role="img" aria-label={[label, ...spoken].join('. ')} style={styles.chart}>
      <View style={styles.axes}>
        <View style={styles.valueAxis}>
          {GRID_SHARES.map((share) => (
            <Txt key={share} size="small" color="inkSoft">
              {valueText(share * top)}
            </Txt>
          ))}
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {GRID_SHARES.map((share) => (
              <Line
                key={share}
                x1={0}
                x2="100%"
                y1={yAt(share)}
                y2={yAt(share)}
                stroke={palette.track}
              />
            ))}
            {width > 0 &&
              series.map(({ name, values }, index) =>
                unbrokenRuns(
                  values.map((value, day) =>
                    value === null ? null : { x: xAt(day), y: yAt(value / top) },
                  ),
                ).map((run, runNo) => (
                  <G key={`${name}-${runNo}`}>
                    <Polyline
                      points={toSvgPoints(run)}
                      fill="none"
                      strokeLinejoin="round"
                      {...strokeOf(index)}
                    />
                    {run.map((point) => (
                      <SeriesMark key={point.x} index={index} {...point} />
                    ))}
                  </G>
                )),
              )}
          </Svg>
          <View style={styles.dateAxis}>
            {[...dates.slice(0, 1), ...dates.slice(1).slice(-1)].map((date) => (
              <Txt key={date} size="small" color="inkSoft">
                {formats.day(date)}
              </Txt>
            ))}
          </View>
        </View>
      </View>
      <SeriesLegend series={series} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: gap.sm },
  axes: { flexDirection: 'row', gap: gap.sm },
  valueAxis: { height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
  dateAxis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
