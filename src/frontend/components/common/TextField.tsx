import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countCodePoints } from '@/contract/fields';
import { frame, gap, palette, typeScale } from '@/frontend/theme';
import { fieldBox, FieldFrame, type FieldTexts } from './FieldFrame';
import { IconButton } from './IconButton';
import { Txt } from './Txt';

// No `maxLength`: it breaks the last Hangul syllable while that is being composed.
export interface TextFieldProps
  extends FieldTexts, Omit<TextInputProps, 'maxLength' | 'secureTextEntry'> {
  value: string;
  password?: boolean;
  /** Shows a counter. The form's schema enforces the limit. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  password,
  limit,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = countCodePoints(input.value.trim().normalize('NFC'));

  const counter = limit !== undefined && (
    <Txt size="small" color={length > limit ? 'danger' : 'inkSoft'}>
      {length}/{limit}
    </Txt>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId} counter={counter}>
      <View style={[fieldBox.idle, focused && fieldBox.focused, !!error && fieldBox.invalid]}>
        <TextInput
          aria-label={label}
          aria-describedby={noteId}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.inkSoft}
          secureTextEntry={password && !revealed}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.text,
    // A line height shifts single-line text off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: frame.target,
    paddingHorizontal: gap.row,
    paddingVertical: gap.sm,
    color: palette.ink,
    // The box around it shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, lineHeight: typeScale.text.lineHeight, textAlignVertical: 'top' },
});
