import { ensureBuilt } from '../../../scripts/build/output';
import { serverOutput } from '../../../scripts/build/server';

export const setup = () => ensureBuilt(serverOutput);
