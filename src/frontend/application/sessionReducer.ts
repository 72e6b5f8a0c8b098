export interface Session {
  token: string;
  userId: string;
  /** On the web, whether it outlives the tab. On a phone it always does. */
  stay: boolean;
}

export interface SessionState {
  session: Session | null;
  /** The server ended the last session, not the person. */
  expired: boolean;
}

export type SessionEvent =
  | { type: 'started'; session: Session }
  | { type: 'signedOut' }
  | { type: 'rejected'; token: string | undefined };

export const NO_SESSION: SessionState = { session: null, expired: false };

export function sessionReducer(state: SessionState, event: SessionEvent): SessionState {
  switch (event.type) {
    case 'started':
      return { session: event.session, expired: false };
    case 'signedOut':
      return NO_SESSION;
    case 'rejected':
      // A slow answer to an earlier session must not end this one.
      return state.session && state.session.token === event.token
        ? { session: null, expired: true }
        : state;
  }
}
