import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { gap, palette } from '@/frontend/theme';
import type { ChoiceProps } from './Choice';
import { Chips } from './ChoiceChips';
import { fieldBox, FieldFrame, type FieldTexts } from './FieldFrame';
import { RowContent, RowGroup, rowStyle } from './ListRow';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface PickerFieldProps<Value> extends ChoiceProps<Value>, FieldTexts {
  placeholder?: string;
  /** Shows the options as a grid of this many columns instead of a list. */
  columns?: number;
}

export function PickerField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
  columns,
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  const pick = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Tap
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[fieldBox.idle, styles.box, !!error && fieldBox.invalid]}
      >
        <Txt color={chosen ? 'ink' : 'inkSoft'} style={styles.value}>
          {shown}
        </Txt>
        <ChevronDown aria-hidden size={20} color={palette.brand} />
      </Tap>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        {columns ? (
          <Chips label={label} options={options} value={value} onChange={pick} columns={columns} />
        ) : (
          <View role="radiogroup" aria-label={label}>
            <RowGroup>
              {options.map((option) => (
                <Tap
                  key={String(option.value)}
                  role="radio"
                  aria-checked={option === chosen}
                  onPress={() => pick(option.value)}
                  style={rowStyle}
                >
                  <RowContent
                    title={option.label}
                    trailing={
                      option === chosen && <Check aria-hidden size={20} color={palette.brand} />
                    }
                  />
                </Tap>
              ))}
            </RowGroup>
          </View>
        )}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: gap.xs, paddingHorizontal: gap.row, paddingVertical: gap.sm },
  value: { flex: 1 },
});
