import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSession } from '@/frontend/application/session';
import { Loading } from '@/frontend/components/common/Placeholder';
import { SignedOutRoutes } from './SignedOutRoutes';

// One download holds every signed-in screen: the sign-in page stays small, and an open app needs
// no network to show any of them. Not React.lazy, which would remember a failed download for good.
function SignedInOnDemand(): ReactElement {
  const { showBoundary } = useErrorBoundary();
  const [loaded, setLoaded] = useState<{ SignedIn: ComponentType }>();
  useEffect(() => {
    import('./SignedIn').then(setLoaded, showBoundary);
  }, [showBoundary]);
  return loaded ? <loaded.SignedIn /> : <Loading />;
}

export function Root(): ReactElement {
  const { session } = useSession();
  return session ? <SignedInOnDemand key={session.userId} /> : <SignedOutRoutes />;
}
