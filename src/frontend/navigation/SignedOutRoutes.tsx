import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '@/frontend/screens/auth/ForgotPasswordScreen';
import { AccountScreen } from '@/frontend/screens/auth/AccountScreen';
import { WelcomeScreen } from '@/frontend/screens/auth/WelcomeScreen';
import { RouteHost, RouteStack } from './RouteHost';

const paths = { Welcome: '', Account: 'sign-in', ForgotPassword: 'forgot-password' };

export function SignedOutRoutes(): ReactElement {
  return (
    <RouteHost paths={paths} first="Welcome">
      <RouteStack.Screen name="Welcome" component={WelcomeScreen} />
      <RouteStack.Screen name="Account" component={AccountScreen} />
      <RouteStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </RouteHost>
  );
}
