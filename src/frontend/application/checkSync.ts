import { onlineManager } from '@tanstack/react-query';
import type { CallAnswer } from '@/contract';
import type { CheckResult } from '@/contract/calls/checks';
import { withCheck } from '@/domain/attendance';
import { mondayOf } from '@/domain/dates';
import { request } from '@/frontend/services/api';
import { isTemporary, type CallFailure } from '@/frontend/services/failure';
import { newId } from '@/frontend/services/newId';
import { discardDraft, loadDraft } from './checkDraft';
import { checkQueue, refusalNotices, type QueuedCheck } from './checkQueue';
import { cached, refreshCalls, setCached } from './queries';
import { currentSession } from './session';
import type { Session } from './sessionReducer';

export type Delivery =
  { state: 'accepted' } | { state: 'waiting' } | { state: 'refused'; failure: CallFailure };

type Today = CallAnswer<'today'>;

function todayWith(today: Today, check: QueuedCheck, result: CheckResult): Today {
  const { id, date, places, answers } = check;
  const { attendance, paidWeeks } = today.term;
  const term = {
    ...today.term,
    attendance: withCheck(attendance, date),
    paidWeeks: result.bonus > 0 ? [...paidWeeks, mondayOf(date)] : paidWeeks,
  };
  if (date < today.date) return { ...today, term };
  return { ...today, term, date, status: 'done', submitted: { id, places, answers, result } };
}

// Written to the cache at once: the connection may be gone again before anything reloads.
function recordAccepted(check: QueuedCheck, result: CheckResult): void {
  const [me, today] = [cached('me'), cached('today')];
  if (me) setCached('me', { ...me, points: result.points, streak: result.streak });
  if (today) setCached('today', todayWith(today, check, result));
}

async function attempt(session: Session, check: QueuedCheck, queued: boolean): Promise<Delivery> {
  const { userId, token } = session;
  const { id, date, ruleSet, answers } = check;
  const outcome = await request(
    'submitCheck',
    { body: { id, date, ruleSet, answers, queued } },
    token,
  );
  const failure = outcome.ok ? undefined : outcome.failure;
  if (failure && (isTemporary(failure) || failure.code === 'unauthenticated'))
    return { state: 'waiting' };
  // Finished in the day's last moment and received after midnight.
  if (failure?.code === 'late' && !queued) return attempt(session, check, true);

  const stillSignedIn = currentSession()?.userId === userId;
  if (outcome.ok && stillSignedIn) recordAccepted(check, outcome.answer);
  if (outcome.ok && loadDraft(userId).date === date) discardDraft(userId);
  if (failure && failure.code !== 'rules_changed')
    refusalNotices.put(userId, { date, code: failure.code });
  if (checkQueue.on(userId, date)?.id === id) checkQueue.remove(userId, date);
  if (stillSignedIn) void refreshCalls();
  return failure ? { state: 'refused', failure } : { state: 'accepted' };
}

const underWay = new Map<string, Promise<Delivery>>();

function deliver(session: Session, check: QueuedCheck, queued: boolean): Promise<Delivery> {
  const delivery =
    underWay.get(check.id) ??
    attempt(session, check, queued).finally(() => underWay.delete(check.id));
  underWay.set(check.id, delivery);
  return delivery;
}

/** Saves a finished check on the device, then tries to send it. */
export async function handInCheck(
  session: Session,
  finished: Omit<QueuedCheck, 'id'>,
): Promise<Delivery> {
  const earlier = checkQueue.on(session.userId, finished.date);
  if (earlier) return deliver(session, earlier, true);

  const check = { ...finished, id: newId() };
  checkQueue.put(session.userId, check);
  refusalNotices.remove(session.userId, check.date);
  if (onlineManager.isOnline()) return deliver(session, check, false);
  // Known to be offline: the student need not wait for a request to time out.
  void deliver(session, check, true);
  return { state: 'waiting' };
}

/** Sends the signed-in student's waiting checks, oldest first, and nobody else's. */
export async function sendQueuedChecks(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  for (const check of checkQueue.list(session.userId)) {
    const { state } = await deliver(session, check, true);
    if (state === 'waiting') return;
  }
}
