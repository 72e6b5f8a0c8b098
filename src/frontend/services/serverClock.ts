import { readStored, writeStored } from './deviceStorage';

export const CLOCK_OFFSET_KEY = 'clockOffset';
// Smaller differences are not worth a write.
const TOLERANCE_MS = 1000;

/** How far the server's clock was ahead of this device's when it last answered. */
export const clockOffset = (): number => readStored<number>(CLOCK_OFFSET_KEY) ?? 0;

export const serverNow = (): Date => new Date(Date.now() + clockOffset());

/**
 * The server read its clock some time between `sentAtMs` and now. That is hours if the device slept
 * with the answer unread, so the offset changes only when the answer rules it out.
 */
export function noteServerTime(serverMs: number, sentAtMs: number): void {
  const [least, most] = [serverMs - Date.now(), serverMs - sentAtMs];
  const known = clockOffset();
  if (known < least - TOLERANCE_MS || known > most + TOLERANCE_MS)
    writeStored(CLOCK_OFFSET_KEY, least);
}
