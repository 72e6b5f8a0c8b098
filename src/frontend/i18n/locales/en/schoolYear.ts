import type { Translated } from '../../Translated';
import type { schoolYear as korean } from '../ko/schoolYear';

export const schoolYear: Translated<typeof korean> = {};
