import type { ReactElement } from 'react';
import { DashboardScreen } from '@/frontend/screens/dashboard/DashboardScreen';
import { RankingsScreen } from '@/frontend/screens/rankings/RankingsScreen';
import { StoreAdminScreen } from '@/frontend/screens/store/StoreAdminScreen';
import { StudentsScreen } from '@/frontend/screens/students/StudentsScreen';
import { StaffDock } from './StaffDock';
import { Tab, TabHost } from './TabHost';

export function StaffTabs(): ReactElement {
  return (
    <TabHost dock={(bar) => <StaffDock bar={bar} />}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Rankings" component={RankingsScreen} />
      <Tab.Screen name="Store" component={StoreAdminScreen} />
    </TabHost>
  );
}
