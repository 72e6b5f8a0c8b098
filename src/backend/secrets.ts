import { createHash, randomBytes, randomInt } from 'node:crypto';

export const drawToken = (): string => randomBytes(32).toString('base64url');

export const drawDigits = (count: number): string =>
  String(randomInt(10 ** count)).padStart(count, '0');

export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
