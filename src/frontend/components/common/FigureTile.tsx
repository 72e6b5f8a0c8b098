import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gap } from '@/frontend/theme';
import { cardSurface } from './Card';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface FigureTileProps {
  value: string;
  label: string;
  onPress?: () => void;
}

export function FigureTile({ value, label, onPress }: FigureTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Under large text the tiles wrap instead of squeezing their figures.
  const look = [cardSurface, styles.tile, { flexBasis: 80 * fontScale }];
  const content = (
    <>
      <Txt size={value.length > 6 ? 'lead' : 'title'} center>
        {value}
      </Txt>
      <Txt size="small" color="inkSoft" center>
        {label}
      </Txt>
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={look}>
      {content}
    </Tap>
  ) : (
    <View accessible style={look}>
      {content}
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.xs,
    paddingVertical: gap.md,
  },
});
