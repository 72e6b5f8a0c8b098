import type { ComponentType, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemText } from '@/frontend/i18n/problems';
import type { ChoiceProps } from './Choice';
import type { FieldTexts } from './FieldFrame';

export interface BoundField<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown in place of the usual sentence when the server refuses this field. */
  refusal?: string;
}

interface Look extends FieldTexts {
  options: ChoiceProps<string | number>['options'];
  columns?: number;
}

interface FormChoiceProps<Values extends FieldValues, Output>
  extends BoundField<Values, Output>, Omit<Look, 'error'> {
  /** `ChoiceChips` or `PickerField`. */
  as: ComponentType<Look & ChoiceProps<string | number>>;
}

/** A pick-one control bound to react-hook-form. */
export function FormChoice<Values extends FieldValues, Output>({
  as: Field,
  control,
  name,
  refusal,
  ...look
}: FormChoiceProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const problem = error?.type === 'required' ? t('errors.notChosen') : problemText(t, error);
  return (
    <Field
      {...look}
      value={value}
      onChange={onChange}
      error={(error?.type === 'server' && refusal) || problem}
    />
  );
}
