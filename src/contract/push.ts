export interface PushAudience {
  userIds: string[];
  /** The push tokens that the server holds for these users. */
  tokens: string[];
}

export type PushPayload =
  | { kind: 'reminder'; date: string }
  | { kind: 'notice' | 'praise'; messageId: string; title: string | null; body: string };

/** The seam for a push vendor. The app uses all of it; the server only sends. */
export interface PushService {
  /** Asks for permission. Gives this device's token, or null if it was refused. */
  register(): Promise<string | null>;
  /** Calls back when a notification is opened. Returns a function that stops listening. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
  send(audience: PushAudience, payload: PushPayload): Promise<void>;
}
