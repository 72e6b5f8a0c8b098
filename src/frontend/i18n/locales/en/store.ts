import type { Translated } from '../../Translated';
import type { store as korean } from '../ko/store';

export const store: Translated<typeof korean> = {};
