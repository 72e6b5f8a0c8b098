import type { Translated } from '../../Translated';
import type { growth as korean } from '../ko/growth';

export const growth: Translated<typeof korean> = {};
