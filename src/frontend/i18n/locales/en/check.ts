import type { Translated } from '../../Translated';
import type { check as korean } from '../ko/check';

export const check: Translated<typeof korean> = {};
