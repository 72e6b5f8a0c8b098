import type { IsoDate } from '@/domain/dates';
import { carryAnswers, type Answers, type AskedRule } from '@/domain/rules';
import { deviceShelf, readStored, writeStored } from '@/frontend/services/deviceStorage';

export interface CheckDraft {
  date: IsoDate;
  /** The rules as they read when they were answered. */
  rules: AskedRule[];
  answers: Answers;
}

export type DraftEvent =
  | { type: 'asked'; date: IsoDate; rules: AskedRule[] }
  | { type: 'answered'; ruleId: string; kept: boolean };

export const EMPTY_DRAFT: CheckDraft = { date: '', rules: [], answers: {} };

export function draftReducer(draft: CheckDraft, event: DraftEvent): CheckDraft {
  switch (event.type) {
    case 'asked': {
      const { date, rules } = event;
      const answers = date === draft.date ? carryAnswers(draft.rules, rules, draft.answers) : {};
      return { date, rules, answers };
    }
    case 'answered':
      if (!draft.rules.some(({ id }) => id === event.ruleId)) return draft;
      return { ...draft, answers: { ...draft.answers, [event.ruleId]: event.kept } };
  }
}

export const draftKey = (userId: string): string => `draft.${userId}`;

export const loadDraft = (userId: string): CheckDraft =>
  readStored<CheckDraft>(draftKey(userId)) ?? EMPTY_DRAFT;

export const saveDraft = (userId: string, draft: CheckDraft): void =>
  writeStored(draftKey(userId), draft);

export const discardDraft = (userId: string): void => deviceShelf.remove(draftKey(userId));

/** The saved draft, less what no longer applies to this date and these rules. */
export const draftFor = (userId: string, date: IsoDate, rules: AskedRule[]): CheckDraft =>
  draftReducer(loadDraft(userId), { type: 'asked', date, rules });
