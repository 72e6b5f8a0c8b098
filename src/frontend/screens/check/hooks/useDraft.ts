import { useCallback, useMemo } from 'react';
import type { IsoDate } from '@/domain/dates';
import type { Answers, AskedRule } from '@/domain/rules';
import {
  draftKey,
  draftReducer,
  EMPTY_DRAFT,
  loadDraft,
  saveDraft,
  type CheckDraft,
} from '@/frontend/application/checkDraft';
import { useMe } from '@/frontend/hooks/useMe';
import { useStored } from '@/frontend/hooks/useStored';

interface Draft {
  answers: Answers;
  /** Saves one answer and gives back the draft as it was before. */
  answer: (ruleId: string, kept: boolean) => Answers;
}

/** Today's answers so far. They live in device storage, so closing the app loses none. */
export function useDraft(date: IsoDate, rules: AskedRule[]): Draft {
  const { id } = useMe();
  const stored = useStored<CheckDraft>(draftKey(id)) ?? EMPTY_DRAFT;
  const { answers } = useMemo(
    () => draftReducer(stored, { type: 'asked', date, rules }),
    [stored, date, rules],
  );

  const answer = useCallback<Draft['answer']>(
    (ruleId, kept) => {
      const before = draftReducer(loadDraft(id), { type: 'asked', date, rules });
      saveDraft(id, draftReducer(before, { type: 'answered', ruleId, kept }));
      return before.answers;
    },
    [id, date, rules],
  );
  return { answers, answer };
}
