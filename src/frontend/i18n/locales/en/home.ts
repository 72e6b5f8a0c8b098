import type { Translated } from '../../Translated';
import type { home as korean } from '../ko/home';

export const home: Translated<typeof korean> = {};
