import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/contract/limits';
import { topGrade, type SchoolLevel } from '@/domain/school';
import type { Choice } from './Choice';
import { ChoiceChips } from './ChoiceChips';
import { FormChoice, type BoundField } from './FormChoice';
import { PickerField } from './PickerField';

const upTo = (last: number): number[] => Array.from({ length: last }, (_, index) => index + 1);
const numbered = (last: number): Choice<number>[] =>
  upTo(last).map((value) => ({ value, label: String(value) }));

const CLASSES = numbered(LIMITS.classNo);
const SEAT_NUMBERS = numbered(LIMITS.seatNumber);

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

export function ClassField<Values extends FieldValues, Output>(
  field: BoundField<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormChoice
      {...field}
      as={PickerField}
      label={t('common.seat.classLabel')}
      options={CLASSES}
      columns={5}
    />
  );
}

export function SeatNumberField<Values extends FieldValues, Output>(
  field: BoundField<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormChoice
      {...field}
      as={PickerField}
      label={t('common.seat.numberLabel')}
      options={SEAT_NUMBERS}
      columns={5}
    />
  );
}
