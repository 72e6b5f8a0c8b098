import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dock } from '@/frontend/components/layout/Dock';
import type { TabRoutes } from './routes';
import { isTab, TAB_ICONS } from './tabIcons';

export const TabDeck = createBottomTabNavigator<TabRoutes>();

interface RouteDockProps extends Pick<ComponentProps<typeof Dock>, 'center'> {
  bar: BottomTabBarProps;
}

export function RouteDock({ bar: { state, navigation }, center }: RouteDockProps): ReactElement {
  const { t } = useTranslation();
  const tabs = state.routeNames.filter(isTab).map((name, index) => ({
    label: t(`navigation.tab.${name}`),
    icon: TAB_ICONS[name],
    active: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <Dock tabs={tabs} center={center} />;
}

interface TabHostProps {
  dock: (bar: BottomTabBarProps) => ReactElement;
  children: ReactNode;
}

const screenOptions = { headerShown: false, freezeOnBlur: true };

export function TabHost({ dock, children }: TabHostProps): ReactElement {
  return (
    <TabDeck.Navigator
      detachInactiveScreens
      backBehavior="history"
      screenOptions={screenOptions}
      tabBar={dock}
    >
      {children}
    </TabDeck.Navigator>
  );
}
