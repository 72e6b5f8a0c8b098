import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { CallInput } from '@/contract';
import type { Student } from '@/contract/calls/people';
import { PagedList } from '@/frontend/components/calls/PagedList';
import { usePagedCall } from '@/frontend/hooks/useCall';
import { useOpenStudent } from '../hooks/useOpenStudent';
import { StudentRow } from './StudentRow';

interface StudentListProps {
  query: CallInput<'listStudents'>['query'];
  header: ReactElement;
  empty: ReactElement;
}

/** Apart from its screen, so that a page arriving in mid-scroll redraws neither filters nor rows. */
export function StudentList({ query, ...slots }: StudentListProps): ReactElement {
  const openStudent = useOpenStudent();
  // Coming back to the tab loads today's statuses again.
  const read = usePagedCall(
    'listStudents',
    { query },
    { keepPrevious: true, enabled: useIsFocused() },
  );
  const renderItem = useCallback(
    (student: Student) => <StudentRow student={student} onOpen={openStudent} />,
    [openStudent],
  );
  return (
    <PagedList
      {...slots}
      read={read}
      keyOf={({ id }) => id}
      // Rows are recycled within one status, so that its tag need not be drawn again.
      getItemType={({ today }) => today}
      renderItem={renderItem}
    />
  );
}
