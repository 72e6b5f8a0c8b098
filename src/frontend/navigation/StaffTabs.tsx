import type { ReactElement } from 'react';
import { DashboardScreen } from '@/frontend/screens/dashboard/DashboardScreen';
import { RankingsScreen } from '@/frontend/screens/rankings/RankingsScreen';
import { StoreAdminScreen } from '@/frontend/screens/store/StoreAdminScreen';
import { StudentsScreen } from '@/frontend/screens/students/StudentsScreen';
import { StaffDock } from './StaffDock';
import { TabDeck, TabHost } from './TabHost';

export function StaffTabs(): ReactElement {
  return (
    <TabHost dock={(bar) => <StaffDock bar={bar} />}>
      <TabDeck.Screen name="Home" component={DashboardScreen} />
      <TabDeck.Screen name="Students" component={StudentsScreen} />
      <TabDeck.Screen name="Rankings" component={RankingsScreen} />
      <TabDeck.Screen name="Store" component={StoreAdminScreen} />
    </TabHost>
  );
}
