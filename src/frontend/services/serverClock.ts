import { readStored, writeStored } from './deviceStorage';

export const CLOCK_OFFSET_KEY = 'clockOffset';
// Smaller differences are travel time, not a wrong clock.
const TOLERANCE_MS = 1000;

/** How far the server's clock was ahead of this device's when it last answered. */
export const clockOffset = (): number => readStored<number>(CLOCK_OFFSET_KEY) ?? 0;

export const serverNow = (): Date => new Date(Date.now() + clockOffset());

export function noteServerTime(serverMs: number): void {
  const offset = serverMs - Date.now();
  if (Math.abs(offset - clockOffset()) > TOLERANCE_MS) writeStored(CLOCK_OFFSET_KEY, offset);
}
