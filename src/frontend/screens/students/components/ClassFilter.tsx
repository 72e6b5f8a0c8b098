import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { topGrade } from '@/domain/school';
import { Loaded } from '@/frontend/components/calls/Loaded';
import { Button } from '@/frontend/components/common/Button';
import { ChoiceChips } from '@/frontend/components/common/ChoiceChips';
import { Sheet } from '@/frontend/components/common/Sheet';
import { useCall } from '@/frontend/hooks/useCall';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import type { ClassChoice } from '../hooks/useClassFilter';

interface ClassFilterProps {
  value: ClassChoice;
  onChange: (choice: ClassChoice) => void;
}

function ClassChips({ value: { grade, classNo }, onChange }: ClassFilterProps): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const classes = useCall('listClasses', {});
  const all = { value: undefined, label: t('common.all') };
  const grades = Array.from({ length: school ? topGrade(school.level) : 0 }, (_, index) => ({
    value: index + 1,
    label: t('common.seat.grade', { grade: index + 1 }),
  }));

  return (
    <>
      <ChoiceChips<number | undefined>
        label={t('common.seat.gradeLabel')}
        options={[all, ...grades]}
        value={grade}
        onChange={(next) => onChange({ grade: next })}
      />
      {grade !== undefined && (
        <Loaded read={classes}>
          {({ items }) => {
            const inGrade = items.filter((item) => item.grade === grade);
            // A homeroom can be set before any of its students has joined.
            const numbers = new Set([...inGrade.map((item) => item.classNo), classNo]);
            const options = [...numbers]
              .filter((number) => number !== undefined)
              .sort((a, b) => a - b)
              .map((value) => ({ value, label: t('common.seat.classNo', { classNo: value }) }));
            return (
              <ChoiceChips<number | undefined>
                label={t('common.seat.classLabel')}
                hint={inGrade.length === 0 ? t('students.filter.noClasses') : undefined}
                options={[all, ...options]}
                value={classNo}
                onChange={(next) => onChange({ grade, classNo: next })}
              />
            );
          }}
        </Loaded>
      )}
    </>
  );
}

/** A button that names the chosen grade and class, and opens a sheet to change them. */
export function ClassFilter({ value, onChange }: ClassFilterProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const title = t('students.filter.title');
  const shown = formats.seat(value) || t('students.filter.wholeSchool');

  return (
    <>
      <Button
        compact
        kind="outline"
        icon={ListFilter}
        label={shown}
        aria-label={`${title}: ${shown}`}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <ClassChips value={value} onChange={onChange} />
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
