import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '@/frontend/screens/auth/ForgotPasswordScreen';
import { AccountScreen } from '@/frontend/screens/auth/AccountScreen';
import { WelcomeScreen } from '@/frontend/screens/auth/WelcomeScreen';
import { RouteHost, Stack } from './RouteHost';

const paths = { Welcome: '', Account: 'sign-in', ForgotPassword: 'forgot-password' };

export function SignedOutRoutes(): ReactElement {
  return (
    <RouteHost paths={paths} first="Welcome">
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </RouteHost>
  );
}
