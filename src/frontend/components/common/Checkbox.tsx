import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, frame, gap, palette } from '@/frontend/theme';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface CheckboxProps {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({
  label,
  detail,
  checked,
  onChange,
  disabled,
}: CheckboxProps): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View aria-hidden style={[styles.box, checked && styles.checked]}>
        {checked && <Check size={18} strokeWidth={3} color={palette.cream} />}
      </View>
      <View style={styles.texts}>
        <Txt>{label}</Txt>
        {!!detail && (
          <Txt size="small" color="inkSoft">
            {detail}
          </Txt>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: frame.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.row,
    paddingVertical: gap.xs,
  },
  disabled: { opacity: 0.5 },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  checked: { borderColor: palette.brand, backgroundColor: palette.brand },
  texts: { flex: 1 },
});
