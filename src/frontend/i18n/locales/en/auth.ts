import type { Translated } from '../../Translated';
import type { auth as korean } from '../ko/auth';

export const auth: Translated<typeof korean> = {};
