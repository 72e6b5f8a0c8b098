import type { IsoDate } from '@/domain/dates';
import type { Answers, AskedPlace } from '@/domain/rules';
import {
  deviceShelf,
  keysStartingWith,
  readStored,
  writeStored,
} from '@/frontend/services/deviceStorage';
import type { CallFailureCode } from '@/frontend/services/failure';

/** A finished check that the server has not yet accepted. */
export interface QueuedCheck {
  id: string;
  date: IsoDate;
  ruleSet: string;
  /** The rules as they were asked, for showing the answers. */
  places: AskedPlace[];
  answers: Answers;
}

/** Tells a student that a check was refused, until they dismiss it. */
export interface RefusalNotice {
  date: IsoDate;
  code: CallFailureCode;
}

export interface DatedRecords<Entry> {
  /** How the storage keys of one student's entries start. */
  prefix(userId: string): string;
  list(userId: string): Entry[];
  on(userId: string, date: IsoDate): Entry | undefined;
  put(userId: string, entry: Entry): void;
  remove(userId: string, date: IsoDate): void;
  clear(userId: string): void;
}

// One key for each student and date, so that two tabs never rewrite each other's entries.
function datedRecords<Entry extends { date: IsoDate }>(kind: string): DatedRecords<Entry> {
  const prefix = (userId: string): string => `${kind}.${userId}.`;
  return {
    prefix,
    list: (userId) =>
      keysStartingWith(prefix(userId)).flatMap((key) => readStored<Entry>(key) ?? []),
    on: (userId, date) => readStored<Entry>(prefix(userId) + date),
    put: (userId, entry) => writeStored(prefix(userId) + entry.date, entry),
    remove: (userId, date) => deviceShelf.remove(prefix(userId) + date),
    clear: (userId) => keysStartingWith(prefix(userId)).forEach(deviceShelf.remove),
  };
}

export const checkQueue = datedRecords<QueuedCheck>('queue');
export const refusalNotices = datedRecords<RefusalNotice>('refusal');
