import { deviceShelf, parseStored, type TextShelf } from '@/frontend/services/deviceStorage';
import type { Session } from './sessionReducer';

const KEY = 'session';

const tabShelf: TextShelf = {
  read: (key) => sessionStorage.getItem(key) ?? undefined,
  write: (key, text) => sessionStorage.setItem(key, text),
  remove: (key) => sessionStorage.removeItem(key),
};

/** Where to keep what must live no longer than the session. */
export const shelfOf = ({ stay }: Session): TextShelf => (stay ? deviceShelf : tabShelf);

export const loadSession = (): Session | undefined =>
  parseStored<Session>(tabShelf.read(KEY) ?? deviceShelf.read(KEY));

export const saveSession = (session: Session): void =>
  shelfOf(session).write(KEY, JSON.stringify(session));

export function discardSession(session: Session): void {
  const shelf = shelfOf(session);
  // Another tab may have signed someone else in since.
  if (parseStored<Session>(shelf.read(KEY))?.token === session.token) shelf.remove(KEY);
}
