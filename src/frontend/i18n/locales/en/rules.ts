import type { Translated } from '../../Translated';
import type { rules as korean } from '../ko/rules';

export const rules: Translated<typeof korean> = {};
