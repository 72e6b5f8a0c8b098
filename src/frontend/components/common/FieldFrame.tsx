import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, frame, gap, palette, typeScale } from '@/frontend/theme';
import { Txt } from './Txt';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldTexts {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** A label above a control, and a line below it that is kept free so errors move nothing. */
export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.field}>
      <Txt size="strong">{label}</Txt>
      {children}
      <View style={styles.notes}>
        <View id={noteId} style={styles.note}>
          {error ? (
            <Txt key="error" role="alert" size="smallStrong" color="danger">
              {error}
            </Txt>
          ) : (
            <Txt size="small" color="inkSoft">
              {hint}
            </Txt>
          )}
        </View>
        {counter}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.xs + 2 },
  notes: { minHeight: typeScale.small.lineHeight, flexDirection: 'row', gap: gap.sm },
  note: { flex: 1 },
});

export const fieldBox = StyleSheet.create({
  idle: {
    minHeight: frame.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.brand, boxShadow: `0 0 0 1.5px ${palette.brand}` },
  invalid: { borderColor: palette.danger },
});
