import type { Translated } from '../../Translated';
import type { points as korean } from '../ko/points';

export const points: Translated<typeof korean> = {};
