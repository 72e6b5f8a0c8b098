import type { Translated } from '../../Translated';
import type { settings as korean } from '../ko/settings';

export const settings: Translated<typeof korean> = {};
