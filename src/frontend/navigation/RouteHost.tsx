import {
  DefaultTheme,
  NavigationContainer,
  createNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { palette } from '@/frontend/theme';
import type { Routes, TabRoutes } from './routes';

export const RouteStack = createNativeStackNavigator<Routes>();
export const rootNavigation = createNavigationContainerRef<Routes>();

type TitledRoute = keyof Routes | keyof TabRoutes;
type Paths = NonNullable<LinkingOptions<Routes>['config']>;

interface RouteHostProps {
  /** The address of each route in a browser. */
  paths: Paths['screens'];
  /** The route that lies under any other when an address is opened directly. */
  first: keyof Routes;
  /** The routes to start with, in place of those that the address names. */
  opening?: (keyof Routes)[];
  children: ReactNode;
}

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
const screenOptions = { headerShown: false };

export function RouteHost({ paths, first, opening, children }: RouteHostProps): ReactElement {
  const { t } = useTranslation();
  const titleOf = (name: string): string =>
    `${t(`navigation.title.${name as TitledRoute}`)} · ${t('common.appName')}`;
  const linking = useMemo<LinkingOptions<Routes>>(
    () => ({
      enabled: Platform.OS === 'web',
      prefixes: [],
      config: { path: 'app', initialRouteName: first, screens: paths },
    }),
    [first, paths],
  );
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      linking={linking}
      initialState={opening && { routes: opening.map((name) => ({ name })) }}
      documentTitle={{ formatter: (_, route) => titleOf(route?.name ?? first) }}
    >
      <RouteStack.Navigator initialRouteName={first} screenOptions={screenOptions}>
        {children}
      </RouteStack.Navigator>
    </NavigationContainer>
  );
}
