import type { Translated } from '../../Translated';
import type { dashboard as korean } from '../ko/dashboard';

export const dashboard: Translated<typeof korean> = {};
