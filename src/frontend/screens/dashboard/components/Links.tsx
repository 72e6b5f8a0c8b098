import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/frontend/components/common/ListRow';
import { Section } from '@/frontend/components/common/Section';
import { useMe } from '@/frontend/hooks/useMe';
import { useGo } from '@/frontend/navigation/routes';

const FOR_TEACHERS = [
  { route: 'Praise', icon: Heart },
  { route: 'Notice', icon: Megaphone },
  { route: 'SchoolCode', icon: QrCode },
  { route: 'Calendar', icon: CalendarDays },
  { route: 'Staff', icon: UserCog },
] as const;

const FOR_ADMINS = [
  ...FOR_TEACHERS,
  { route: 'Rules', icon: ListChecks },
  { route: 'SchoolYear', icon: GraduationCap },
] as const;

export function Links(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const links = useMe().role === 'admin' ? FOR_ADMINS : FOR_TEACHERS;
  return (
    <Section title={t('dashboard.links')}>
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('navigation.title.Students')}
          onPress={() => go.navigate('Tabs', { screen: 'Students' })}
        />
        <ListRow
          icon={Gift}
          title={t('dashboard.storeAdmin')}
          onPress={() => go.navigate('Tabs', { screen: 'Store' })}
        />
        {links.map(({ route, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`navigation.title.${route}`)}
            onPress={() => go.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
