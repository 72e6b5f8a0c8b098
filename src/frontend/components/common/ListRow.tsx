import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, gap, palette, useLargeText } from '@/frontend/theme';
import { cardSurface } from './Card';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface RowContentProps {
  title: string;
  detail?: string;
  /** Text at the right, such as the current setting. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  danger?: boolean;
}

export interface ListRowProps extends RowContentProps {
  /** With this the whole row is one button, so `trailing` must hold no control. */
  onPress?: () => unknown;
  /** Draws the row as a card of its own, outside a `RowGroup`. */
  card?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RowContent({
  title,
  detail,
  value,
  icon: Icon,
  leading,
  trailing,
  danger,
}: RowContentProps): ReactElement {
  const stacked = useLargeText();
  const end = (
    <>
      {!!value && (
        <Txt color="inkSoft" style={!stacked && styles.value}>
          {value}
        </Txt>
      )}
      {trailing}
    </>
  );
  return (
    <>
      {Icon && <Icon aria-hidden size={22} color={danger ? palette.danger : palette.brand} />}
      {leading}
      <View style={styles.texts}>
        <Txt size="strong" color={danger ? 'danger' : 'ink'}>
          {title}
        </Txt>
        {!!detail && (
          <Txt size="small" color="inkSoft">
            {detail}
          </Txt>
        )}
        {stacked && (!!value || !!trailing) && <View style={styles.below}>{end}</View>}
      </View>
      {!stacked && end}
    </>
  );
}

// One element, which React skips when a list recycles the row.
const chevron = <ChevronRight aria-hidden size={20} color={palette.inkSoft} />;

export function ListRow({ onPress, card, style, ...content }: ListRowProps): ReactElement {
  const look = [styles.row, card && cardSurface, style];
  if (!onPress) {
    return (
      <View style={look}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tap onPress={onPress} style={look}>
      <RowContent {...content} />
      {chevron}
    </Tap>
  );
}

/** One card of rows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={cardSurface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.row,
    paddingHorizontal: gap.md,
    paddingVertical: gap.row,
    borderRadius: corner.card,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '35%', textAlign: 'right' },
  below: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm, marginTop: gap.xs },
  divided: { borderTopWidth: 1, borderTopColor: palette.hairline },
});

export const rowStyle = styles.row;
