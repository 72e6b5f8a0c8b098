import { planReminders, type Reminder } from '@/domain/reminders';
import { localDate } from '@/domain/schoolTime';
import { standingFromTerm } from '@/domain/term';
import { checkQueue } from '@/frontend/application/checkQueue';
import { preferencesOf } from '@/frontend/application/preferences';
import { cached } from '@/frontend/application/queries';
import { clockOffset, serverNow } from '@/frontend/services/serverClock';
import { dismissNotifications, scheduleReminders } from './deviceNotifications';

function wantedReminders(): Reminder[] {
  const [me, today] = [cached('me'), cached('today')];
  if (me?.role !== 'student' || !me.school || !preferencesOf(me.id).notifications) return [];
  // With no rules the check is closed, and nobody knows for how long.
  if (!today?.places.length) return [];

  const { timeZone } = me.school;
  const queued = checkQueue.list(me.id).map(({ date }) => date);
  const standing = standingFromTerm(today.term, localDate(serverNow(), timeZone), queued);
  // The device rings by its own clock, however wrong that is.
  return planReminders(standing, timeZone).map(({ date, at }) => ({
    date,
    at: new Date(at.getTime() - clockOffset()),
  }));
}

let planning: Promise<void> = Promise.resolve();

/** Brings the scheduled reminders in line with what the device knows, one plan after another. */
export function replanReminders(): Promise<void> {
  planning = planning
    .then(async () => {
      await scheduleReminders(wantedReminders());
      // The next person on a shared tablet must not read the last one's praise.
      if (!cached('me')) await dismissNotifications();
    })
    .catch((error: unknown) => console.warn('Reminders could not be scheduled.', error));
  return planning;
}
