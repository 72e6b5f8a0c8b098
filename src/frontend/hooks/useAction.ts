import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calls, type CallAnswer, type CallName } from '@/contract';
import { me, type Me } from '@/contract/shapes';
import { refreshCalls, setCached } from '@/frontend/application/queries';
import { currentSession } from '@/frontend/application/session';
import { failureText } from '@/frontend/i18n/problems';
import { request, type InputOf } from '@/frontend/services/api';
import { isTemporary, type CallFailure, type Outcome } from '@/frontend/services/failure';

export interface ActionOptions<Name extends CallName> {
  /** The calls to load again afterwards. All of them unless given. */
  refreshes?: readonly CallName[];
  onDone?: (answer: CallAnswer<Name>, input: InputOf<Name>) => void;
  onFailed?: (failure: CallFailure, text: string) => void;
}

export interface Action<Name extends CallName> {
  /**
   * Settles once what is on screen shows the change. The same input twice at once is sent once.
   * `onThisDone` takes the place of `onDone` for this run.
   */
  run: (
    input: InputOf<Name>,
    onThisDone?: ActionOptions<Name>['onDone'],
  ) => Promise<Outcome<CallAnswer<Name>>>;
  /** Sends the last input again. */
  retry: () => Promise<unknown>;
  busy: boolean;
  failure: CallFailure | null;
  /** The failure as a sentence. */
  error: string | undefined;
  clear: () => void;
}

/** A call that changes something. */
export function useAction<Name extends CallName>(
  name: Name,
  { refreshes, onDone, onFailed }: ActionOptions<Name> = {},
): Action<Name> {
  const { t } = useTranslation();
  const [running, setRunning] = useState(0);
  const [failure, setFailure] = useState<CallFailure | null>(null);
  const underWay = useRef(new Map<string, Promise<Outcome<CallAnswer<Name>>>>());
  const lastRun = useRef<Parameters<Action<Name>['run']>>(null);

  const perform: Action<Name>['run'] = async (input, onThisDone = onDone) => {
    const session = currentSession();
    const outcome = await request(name, input);
    if (currentSession() !== session) return outcome;
    if (outcome.ok) {
      if (calls[name].answer === me) setCached('me', outcome.answer as Me);
      onThisDone?.(outcome.answer, input);
    } else {
      setFailure(outcome.failure);
      onFailed?.(outcome.failure, failureText(t, outcome.failure));
    }
    // A refusal often means that the screen was out of date, so it loads again then too.
    if (session && outcome.ok) await refreshCalls(refreshes);
    else if (session && !outcome.ok && !isTemporary(outcome.failure)) void refreshCalls(refreshes);
    return outcome;
  };

  const run: Action<Name>['run'] = (input, onThisDone) => {
    const key = JSON.stringify(input);
    const same = underWay.current.get(key);
    if (same) return same;
    lastRun.current = [input, onThisDone];
    setFailure(null);
    setRunning((count) => count + 1);
    const outcome = perform(input, onThisDone).finally(() => {
      underWay.current.delete(key);
      setRunning((count) => count - 1);
    });
    underWay.current.set(key, outcome);
    return outcome;
  };

  return {
    run,
    retry: async () => lastRun.current && run(...lastRun.current),
    busy: running > 0,
    failure,
    error: failure ? failureText(t, failure) : undefined,
    clear: () => setFailure(null),
  };
}
