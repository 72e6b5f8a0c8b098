import type { Translated } from '../../Translated';
import type { join as korean } from '../ko/join';

export const join: Translated<typeof korean> = {};
