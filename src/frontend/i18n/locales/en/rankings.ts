import type { Translated } from '../../Translated';
import type { rankings as korean } from '../ko/rankings';

export const rankings: Translated<typeof korean> = {};
