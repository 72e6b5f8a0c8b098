import {
  chmodSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../operatorError';

export const OWNER_ONLY = 0o700;

export const clusterIn = (dataDir: string): string => join(dataDir, 'database');

export class DataDirInUse extends OperatorError {
  constructor(dataDir: string) {
    super(
      `Another School Check process is using ${dataDir}. Stop it first, or set a different DATA_DIR.`,
    );
  }
}

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: OWNER_ONLY });
    // A folder with other things in it may be shared on purpose. The database inside is private anyway.
    if (readdirSync(dataDir).length === 0) chmodSync(dataDir, OWNER_ONLY);
    return openSync(join(dataDir, 'lock'), 'a', 0o600);
  } catch (error) {
    throw new OperatorError(
      `DATA_DIR must be a folder that this user can write to. ${(error as Error).message}`,
    );
  }
}

/** Files written by another user, such as root, would lock the owner out at the next start. */
function refuseOtherUsers(cluster: string): void {
  if (process.getuid && existsSync(cluster) && statSync(cluster).uid !== process.getuid())
    throw new OperatorError(`${cluster} belongs to another user. Run this command as that user.`);
}

/**
 * Two processes on one directory lose rows silently. The system holds this lock, so it ends with
 * the process however that ends. Gives the function that releases it.
 */
export function lockDataDir(dataDir: string): () => void {
  const descriptor = openLockFile(dataDir);
  try {
    if (!tryLock(descriptor)) throw new DataDirInUse(dataDir);
    refuseOtherUsers(clusterIn(dataDir));
  } catch (error) {
    closeSync(descriptor);
    throw error;
  }
  return () => closeSync(descriptor);
}
