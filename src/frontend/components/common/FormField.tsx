import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { typedNumber } from '@/contract/fields';
import { problemText } from '@/frontend/i18n/problems';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Keeps the form's value as a number, or null while the field is empty. */
  numeric?: boolean;
  /** Said in place of the general sentence when the server refuses this field. */
  refusal?: string;
}

const toNumber = (typed: string): number | null => typedNumber(typed) ?? null;

/** A text field bound to react-hook-form, showing its problem in the user's language. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  numeric,
  refusal,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  // "1,0" on its way to "1,000" is no number yet, and must stay as it was typed.
  const [typed, setTyped] = useState('');
  const showTyped = numeric && Object.is(toNumber(typed), value);

  return (
    <TextField
      {...(numeric && { inputMode: 'numeric' })}
      {...rest}
      ref={ref}
      value={showTyped ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numeric ? toNumber(text) : text);
      }}
      onBlur={onBlur}
      error={(fieldState.error?.type === 'server' && refusal) || problemText(t, fieldState.error)}
    />
  );
}
