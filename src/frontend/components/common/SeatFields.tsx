import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/contract/limits';
import { topGrade, type SchoolLevel } from '@/domain/school';
import { ChoiceChips } from './ChoiceChips';
import { FormChoice, type BoundField } from './FormChoice';
import { PickerField } from './PickerField';

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);

export function GradeField<Values extends FieldValues, Output>({
  level,
  ...field
}: BoundField<Values, Output> & { level: SchoolLevel }): ReactElement {
  const { t } = useTranslation();
  const options = upTo(topGrade(level)).map((grade) => ({
    value: grade,
    label: t('common.seat.grade', { grade }),
  }));
  return (
    <FormChoice
      {...field}
      as={ChoiceChips}
      label={t('common.seat.gradeLabel')}
      options={options}
      columns={3}
    />
  );
}

type SeatField = <Values extends FieldValues, Output>(
  field: BoundField<Values, Output>,
) => ReactElement;

function numberField(label: 'classLabel' | 'numberLabel', last: number): SeatField {
  const options = upTo(last).map((value) => ({ value, label: String(value) }));
  return function NumberField<Values extends FieldValues, Output>(
    field: BoundField<Values, Output>,
  ): ReactElement {
    const { t } = useTranslation();
    return (
      <FormChoice
        {...field}
        as={PickerField}
        label={t(`common.seat.${label}`)}
        options={options}
        columns={5}
      />
    );
  };
}

export const ClassField = numberField('classLabel', LIMITS.classNo);
export const SeatNumberField = numberField('numberLabel', LIMITS.seatNumber);
