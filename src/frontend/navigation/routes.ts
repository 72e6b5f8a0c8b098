import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Growth: undefined;
  Students: undefined;
  Rankings: undefined;
  Store: undefined;
};

export type Routes = {
  Welcome: undefined;
  /** Signing in and signing up share one card. */
  Account: { role?: 'student' | 'teacher'; mode?: 'signIn' | 'signUp' } | undefined;
  ForgotPassword: undefined;

  JoinSchool: undefined;
  RegisterSchool: undefined;
  Waiting: undefined;
  PickClass: undefined;

  Settings: undefined;
  Privacy: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Inbox: undefined;
  Calendar: undefined;

  Check: undefined;
  Points: undefined;

  StudentDetail: { studentId: string };
  Praise: undefined;
  Notice: undefined;
  SchoolCode: undefined;
  Staff: undefined;

  Rules: undefined;
  SchoolYear: undefined;
};

export const useGo = (): NativeStackNavigationProp<Routes> => useNavigation();

export const useParams = <Name extends keyof Routes>(): RouteProp<Routes, Name>['params'] =>
  useRoute<RouteProp<Routes, Name>>().params;
