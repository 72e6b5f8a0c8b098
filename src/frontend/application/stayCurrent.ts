import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { failureOf, isTemporary } from '@/frontend/services/failure';
import { sendQueuedChecks } from './checkSync';
import { outdatedBy } from './meChanges';
import { cached, queryClient, refreshCalls } from './queries';

const isAboutSchool = ({ queryKey: [name] }: Query): boolean => name !== 'me' && name !== 'health';

function failedForNow({ state }: Query): boolean {
  const failure = failureOf(state.error);
  return failure !== null && isTemporary(failure) && state.fetchStatus === 'idle';
}

function followMe(): () => void {
  let known = cached('me');
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.queryKey[0] !== 'me') return;
    const before = known;
    known = cached('me');
    if (!before || !known) return;

    const outdated = outdatedBy(before, known);
    // What the last school sent must not be shown in the next one.
    if (before.schoolId !== known.schoolId) queryClient.removeQueries({ predicate: isAboutSchool });
    else if (outdated === 'all') void queryClient.invalidateQueries({ predicate: isAboutSchool });
    else void refreshCalls(outdated);

    if (event.action.manual) return;
    // The server has just answered, so this is the moment to try again whatever it missed.
    void queryClient.refetchQueries({ type: 'active', predicate: failedForNow });
    void sendQueuedChecks();
  });
}

/** Keeps a signed-in app in step with the server. Returns a function that stops. */
export function stayCurrent(): () => void {
  const catchUp = (): void => {
    void sendQueuedChecks();
    void refreshCalls(['me']);
  };
  const appState = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') catchUp();
  });
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected ? catchUp() : onlineManager.setOnline(false),
  );
  const stopFollowing = followMe();
  void sendQueuedChecks();

  return () => {
    appState.remove();
    network.remove();
    stopFollowing();
  };
}
