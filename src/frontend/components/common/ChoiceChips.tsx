import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, frame, gap, palette } from '@/frontend/theme';
import type { ChoiceProps } from './Choice';
import { FieldFrame, type FieldTexts } from './FieldFrame';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** Lays short labels out in this many equal columns. */
  columns?: number;
}

/** Pick-one chips whose label is only read aloud. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  columns,
}: ChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <View
            key={String(option.value)}
            style={[styles.cell, !!columns && { width: `${100 / columns}%` }]}
          >
            <Tap
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={[styles.chip, !!columns && styles.tight, checked && styles.checked]}
            >
              <Txt size="strong" center color={checked ? 'cream' : 'ink'}>
                {option.label}
              </Txt>
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

/** Chips as a form field, with a visible label and a line for the error. */
export function ChoiceChips<Value>({
  hint,
  error,
  ...chips
}: ChipsProps<Value> & FieldTexts): ReactElement {
  return (
    <FieldFrame label={chips.label} hint={hint} error={error}>
      <Chips {...chips} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -gap.xs },
  cell: { maxWidth: '100%', padding: gap.xs },
  chip: {
    flexGrow: 1,
    minWidth: frame.target,
    minHeight: frame.target,
    justifyContent: 'center',
    paddingHorizontal: gap.row + 2,
    paddingVertical: gap.xs,
    borderRadius: corner.control,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  tight: { paddingHorizontal: 2 },
  checked: { borderColor: palette.brand, backgroundColor: palette.brand },
});
