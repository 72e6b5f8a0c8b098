import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, depth, gap, palette } from '@/frontend/theme';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[cardSurface, styles.card, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: corner.card, backgroundColor: palette.card, ...depth.resting },
  card: { gap: gap.row, padding: gap.md },
});

/** A card's fill, corners and shadow, for things that are pressed or padded differently. */
export const cardSurface = styles.surface;
