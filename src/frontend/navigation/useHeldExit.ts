import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface HeldExit {
  asking: boolean;
  stay: () => void;
  leave: () => void;
}

/** Holds back any attempt to leave the screen while `when` holds, until it is answered. */
export function useHeldExit(when: boolean): HeldExit {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeld(data.action));

  // A form that saves and goes back in one step is caught before it is drawn as saved.
  useEffect(() => {
    if (held && !when) navigation.dispatch(held);
  }, [held, when, navigation]);

  return {
    asking: held !== null && when,
    stay: () => setHeld(null),
    leave: () => held && navigation.dispatch(held),
  };
}
