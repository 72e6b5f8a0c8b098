import type { ReactElement } from 'react';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import type { DayView } from '@/domain/week';
import { palette } from '@/frontend/theme';

// Filled, ringed and dotted, so that the states differ without their colours.
const LOOKS: Partial<Record<DayView['state'], CircleProps>> = {
  checked: { fill: palette.kept },
  today: { fill: palette.goldWash, stroke: palette.brand, strokeWidth: 2.5 },
  missed: { fill: 'none', stroke: palette.outline, strokeWidth: 2, strokeDasharray: '3 3.28' },
  closed: { fill: palette.hairline },
};

/** The circle behind a day's number. It fills the square that holds it. */
export function CalendarMark({ state }: Pick<DayView, 'state'>): ReactElement {
  const look = LOOKS[state];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 36 36">
      {look && <Circle cx={18} cy={18} r={16} {...look} />}
    </Svg>
  );
}
