import PartyPopper from 'lucide-react-native/icons/party-popper';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/frontend/components/common/Placeholder';
import { useGo } from '@/frontend/navigation/routes';

interface NoStudentsProps {
  searching: boolean;
  uncheckedOnly: boolean;
  /** Given while a grade or class is chosen. */
  onWholeSchool?: () => void;
}

export function NoStudents({
  searching,
  uncheckedOnly,
  onWholeSchool,
}: NoStudentsProps): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  if (uncheckedOnly && !searching)
    return <NothingHere icon={PartyPopper} title={t('students.empty.allChecked')} />;
  if (searching || onWholeSchool) {
    return (
      <NothingHere
        icon={SearchX}
        title={t('students.empty.noMatch')}
        detail={t('students.empty.noMatchDetail')}
        action={onWholeSchool && { label: t('students.empty.searchAll'), onPress: onWholeSchool }}
      />
    );
  }
  return (
    <NothingHere
      icon={Users}
      title={t('students.empty.title')}
      detail={t('students.empty.detail')}
      action={{ label: t('navigation.title.SchoolCode'), onPress: () => go.navigate('SchoolCode') }}
    />
  );
}
