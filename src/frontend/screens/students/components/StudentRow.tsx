import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Student } from '@/contract/calls/people';
import { ListRow } from '@/frontend/components/common/ListRow';
import { Tag } from '@/frontend/components/common/Tag';
import { useFormats } from '@/frontend/i18n/format';

const TONES = { done: 'good', open: 'gold', closed: 'neutral' } as const;

export const TodayTag = memo(function TodayTag({ today }: Pick<Student, 'today'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      tone={TONES[today]}
      icon={today === 'done' ? Check : undefined}
      label={t(`students.today.${today}`)}
    />
  );
});

export function useSeatText(student: Student): string {
  const { t } = useTranslation();
  const formats = useFormats();
  return student.classNo === null
    ? t('students.noClass', { grade: student.grade ?? '' })
    : formats.seat(student);
}

interface StudentRowProps {
  student: Student;
  onOpen: (studentId: string) => void;
}

export const StudentRow = memo(function StudentRow({
  student,
  onOpen,
}: StudentRowProps): ReactElement {
  return (
    <ListRow
      card
      title={student.nickname}
      detail={useSeatText(student)}
      trailing={<TodayTag today={student.today} />}
      onPress={() => onOpen(student.id)}
    />
  );
});
