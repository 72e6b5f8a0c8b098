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
import { TextField } from './TextField';
import { Txt } from './Txt';

interface PickerFieldProps<Value> extends ChoiceProps<Value>, FieldTexts {
  placeholder?: string;
  /** Shows the options as a grid of this many columns instead of a list. */
  columns?: number;
  /** For long lists: adds a search field and shows the first matches. */
  searchable?: boolean;
}

const SHOWN_MATCHES = 30;

export function PickerField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
  columns,
  searchable,
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  const wanted = search.trim().toLowerCase();
  const matches = searchable
    ? options
        .filter((option) => option.label.toLowerCase().includes(wanted))
        .slice(0, SHOWN_MATCHES)
    : options;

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
          setSearch('');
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
        {searchable && (
          <TextField
            label={t('common.search')}
            hint={matches.length === 0 ? t('common.noMatch') : undefined}
            value={search}
            onChangeText={setSearch}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        {columns ? (
          <Chips label={label} options={matches} value={value} onChange={pick} columns={columns} />
        ) : (
          <View role="radiogroup" aria-label={label}>
            <RowGroup>
              {matches.map((option) => (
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
