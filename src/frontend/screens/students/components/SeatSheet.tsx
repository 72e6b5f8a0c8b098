import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calls } from '@/contract';
import type { Student } from '@/contract/calls/people';
import { FailureBanner } from '@/frontend/components/calls/FailureBanner';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { ClassField, GradeField, SeatNumberField } from '@/frontend/components/common/SeatFields';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useSnack } from '@/frontend/components/common/Snack';
import { useCallForm } from '@/frontend/hooks/useCallForm';
import { useMe } from '@/frontend/hooks/useMe';
import type { Closable } from '@/frontend/screens/settings/components/Closable';

export function SeatSheet({ student, onClose }: Closable & { student: Student }): ReactElement {
  const { t } = useTranslation();
  const snack = useSnack();
  const { school } = useMe();
  const save = useCallForm('changeSeat', {
    schema: calls.changeSeat.body,
    defaults: {
      grade: student.grade ?? undefined,
      classNo: student.classNo ?? undefined,
      number: student.number ?? undefined,
    },
    toInput: (body) => ({ params: { userId: student.id }, body }),
    onDone() {
      snack(t('common.saved'));
      onClose();
    },
  });
  // No reason is chosen beforehand, because it decides which class keeps the past checks.
  const { field: mistake, fieldState } = useController({ control: save.control, name: 'mistake' });
  const reason = mistake.value ? 'mistake' : 'moved';

  return (
    <Sheet open title={t('students.seat.title')} dirty={save.dirty} onClose={onClose}>
      {school && <GradeField control={save.control} name="grade" level={school.level} />}
      <ClassField control={save.control} name="classNo" />
      <SeatNumberField control={save.control} name="number" refusal={t('students.seat.taken')} />
      <ChoiceChips
        label={t('students.seat.reason')}
        options={[
          { value: true, label: t('students.seat.mistake') },
          { value: false, label: t('students.seat.moved') },
        ]}
        value={mistake.value}
        onChange={mistake.onChange}
        hint={mistake.value === undefined ? undefined : t(`students.seat.${reason}Detail`)}
        error={fieldState.error && t('errors.notChosen')}
      />
      <FailureBanner of={save} />
      <Button label={t('common.save')} busy={save.busy} onPress={save.submit} />
    </Sheet>
  );
}
