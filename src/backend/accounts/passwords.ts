import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

const ARGON2ID = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const MOST_WAITING = 2000;

// Hashing shares Node's four worker threads with file reads, so it gets only two.
const inTurn = pLimit(2);

function queued<T>(work: () => Promise<T>): Promise<T> {
  if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal('unavailable');
  return inTurn(work);
}

export const hashPassword = (password: string): Promise<string> =>
  queued(() => hash(password, ARGON2ID));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  queued(() => verify(passwordHash, password));
