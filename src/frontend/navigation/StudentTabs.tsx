import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GrowthScreen } from '@/frontend/screens/growth/GrowthScreen';
import { StudentHomeScreen } from '@/frontend/screens/home/StudentHomeScreen';
import { RankingsScreen } from '@/frontend/screens/rankings/RankingsScreen';
import { StoreScreen } from '@/frontend/screens/store/StoreScreen';
import { useGo } from './routes';
import { RouteDock, TabDeck, TabHost } from './TabHost';

export function StudentTabs(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const center = {
    icon: ListChecks,
    label: t('navigation.title.Check'),
    onPress: () => go.navigate('Check'),
  };
  return (
    <TabHost dock={(bar) => <RouteDock bar={bar} center={center} />}>
      <TabDeck.Screen name="Home" component={StudentHomeScreen} />
      <TabDeck.Screen name="Growth" component={GrowthScreen} />
      <TabDeck.Screen name="Rankings" component={RankingsScreen} />
      <TabDeck.Screen name="Store" component={StoreScreen} />
    </TabHost>
  );
}
