import { createContext, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import type { IsoDate } from '@/domain/dates';
import { answersExactly, type Answers, type AskedRule } from '@/domain/rules';
import {
  draftKey,
  draftReducer,
  EMPTY_DRAFT,
  type CheckDraft,
} from '@/frontend/application/checkDraft';
import { useMe } from '@/frontend/hooks/useMe';
import { useStored } from '@/frontend/hooks/useStored';

interface Progress {
  answered: number;
  total: number;
  /** The first rule with no answer. */
  nextRuleId?: string;
}

export const AnswersContext = createContext<Answers>({});
export const ProgressContext = createContext<Progress>({ answered: 0, total: 0 });

interface DraftProviderProps {
  date: IsoDate;
  rules: AskedRule[];
  children: ReactNode;
}

/**
 * Today's answers so far, from device storage. A tap draws its own mark at once and the progress
 * a moment later, so that a slow tablet never stalls on one.
 */
export function DraftProvider({ date, rules, children }: DraftProviderProps): ReactElement {
  const stored = useStored<CheckDraft>(draftKey(useMe().id)) ?? EMPTY_DRAFT;
  const draft = useMemo(
    () => draftReducer(stored, { type: 'asked', date, rules }),
    [stored, date, rules],
  );
  const deferred = useDeferredValue(draft);
  // The last answer enables Submit, which a quick keyboard reaches straight away.
  const settled = answersExactly(rules, draft.answers) ? draft : deferred;
  const progress = useMemo(
    () => ({
      answered: Object.keys(settled.answers).length,
      total: settled.rules.length,
      nextRuleId: settled.rules.find(({ id }) => !(id in settled.answers))?.id,
    }),
    [settled],
  );
  return (
    <AnswersContext value={draft.answers}>
      <ProgressContext value={progress}>{children}</ProgressContext>
    </AnswersContext>
  );
}
