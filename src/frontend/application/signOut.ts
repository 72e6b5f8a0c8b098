import { lastSyncDate } from '@/domain/check';
import type { IsoDate } from '@/domain/dates';
import { request } from '@/frontend/services/api';
import { discardDraft } from './checkDraft';
import { checkQueue, refusalNotices } from './checkQueue';
import { sendQueuedChecks } from './checkSync';
import { forgetPreferences } from './preferences';
import { currentSession, endSession } from './session';

export interface UnsentChecks {
  count: number;
  /** The student must sign in on this device by 23:59 of this date. */
  signInBy: IsoDate;
}

/** Call before signing out. Tries to send what is waiting; null means that nothing is left. */
export async function sendBeforeSignOut(): Promise<UnsentChecks | null> {
  const session = currentSession();
  await sendQueuedChecks();
  const left = session ? checkQueue.list(session.userId) : [];
  return left[0] ? { count: left.length, signInBy: lastSyncDate(left[0].date) } : null;
}

/** Works with no connection too. Waiting checks stay on the device for their student. */
export function signOut(): void {
  const session = currentSession();
  if (!session) return;
  discardDraft(session.userId);
  endSession();
  void request('signOut', {}, session.token);
}

/** After the server has deleted the account, leaves nothing of it on the device. */
export function forgetDeletedAccount(): void {
  const session = currentSession();
  if (!session) return;
  endSession();
  discardDraft(session.userId);
  checkQueue.clear(session.userId);
  refusalNotices.clear(session.userId);
  forgetPreferences(session.userId);
}
